import fc from 'fast-check'
import {
  buildPlanItems,
  findIngredientUses,
  groupByAisle,
  mapRecipesById,
  sumPlanIngredients,
  type PlanEntry,
  type RecipeIngredient,
} from '../../src'
import {
  buildIngredient,
  buildPlanEntry,
  buildRecipe,
  buildShoppingItem,
  CURRENT_WEEK,
} from '../support/builders'

function buildPlan(
  ingredients: Partial<RecipeIngredient>[],
  entries: Partial<PlanEntry>[] = [{}],
  baseServings = 2,
) {
  const recipe = buildRecipe({ baseServings, ingredients: ingredients.map(buildIngredient) })
  return {
    entries: entries.map((entry) => buildPlanEntry({ recipeId: recipe.id, ...entry })),
    recipesById: mapRecipesById([recipe]),
  }
}

function sumIngredients(...planArguments: Parameters<typeof buildPlan>) {
  const { entries, recipesById } = buildPlan(...planArguments)
  return sumPlanIngredients(entries, recipesById)
}

describe('sumPlanIngredients', () => {
  it('sums before rounding', () => {
    const totals = sumIngredients([{ name: 'onion', quantity: 1, unit: 'piece' }], [{}, {}, {}], 3)

    expect(totals).toMatchObject([{ quantity: 2 }])
  })

  it('leaves no floating-point residue', () => {
    expect(
      sumIngredients([
        { quantity: 0.1, unit: 'l' },
        { quantity: 0.2, unit: 'l' },
      ]),
    ).toMatchObject([{ quantity: 0.3 }])
  })

  it('merges on the trimmed, case-folded name and keeps units apart', () => {
    const totals = sumIngredients([
      { name: 'Tomato', quantity: 200 },
      { name: 'tomato ', quantity: 100 },
      { name: 'tomato', quantity: 2, unit: 'piece' },
    ])

    expect(totals).toMatchObject([
      { quantity: 300, unit: 'g' },
      { quantity: 2, unit: 'piece' },
    ])
  })

  it('adds nothing for leftovers or free text', () => {
    expect(
      sumIngredients([{}], [{ isLeftover: true }, { recipeId: null, freeText: 'Café' }]),
    ).toEqual([])
  })

  it('is proportional to the total servings', () => {
    const servingsArbitrary = fc.integer({ min: 1, max: 16 })
    fc.assert(
      fc.property(
        fc.array(servingsArbitrary, { minLength: 1 }),
        servingsArbitrary,
        (servingCounts, baseServings) => {
          const [total] = sumIngredients(
            [{ quantity: 70 }],
            servingCounts.map((servings) => ({ servings })),
            baseServings,
          )
          expect(total.quantity).toBeCloseTo(
            (70 * servingCounts.reduce((sum, count) => sum + count)) / baseServings,
            5,
          )
        },
      ),
      { seed: 1 },
    )
  })
})

describe('groupByAisle', () => {
  it('keeps the units of one name adjacent', () => {
    const plan = buildPlan([
      { name: 'tomato' },
      { name: 'tomato purée' },
      { name: 'tomato', pluralName: 'tomatoes', unit: 'piece' },
    ])

    const [group] = groupByAisle(buildPlanItems(plan, CURRENT_WEEK, []).map(buildShoppingItem))

    expect(group.items.map((item) => item.name)).toEqual(['tomato', 'tomatoes', 'tomato purée'])
  })
})

describe('findIngredientUses', () => {
  it('gives each meal its share', () => {
    const plan = buildPlan([{ quantity: 100 }], [{ servings: 2 }, { servings: 4 }])
    const [item] = buildPlanItems(plan, CURRENT_WEEK, [])

    const uses = findIngredientUses(plan, item.origin?.mergeKey ?? '')

    expect(uses.map((use) => use.ingredient.quantity)).toEqual([100, 200])
  })
})
