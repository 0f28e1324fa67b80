import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { stringify } from 'yaml'
import { loadRecipes } from '../../src/content/loadRecipes.js'

const INGREDIENTS_CSV = `name,plural_name,aisle,unit,grams_per_unit,tags,protein_group,has_free_sugars,kcal,carbs_total_g,fibre_g,sugars_g,fat_g,sat_fat_g,protein_g,sodium_mg,usda_id
lentils,,grocery,g,1,,pulse,0,350,60,10,2,1,0,25,40,16069
rice,,grocery,g,1,,,0,360,80,1,0,1,0,7,0,20450
egg,eggs,dairy,piece,50,egg,egg,0,140,0,0,0,10,3,12,140,01123
honey,,grocery,tsp,7,,,1,300,82,0,82,0,0,0,0,19296
`

function loadRecipe(overrides: object, ingredientsCsv = INGREDIENTS_CSV) {
  const recipe = {
    title: 'Dal',
    mealType: 'lunch',
    cuisine: 'Indian',
    prepMinutes: 20,
    servings: 2,
    ingredients: { lentils: '100 g' },
    steps: ['Simmer.'],
    illustration: { layout: 'stew' },
    ...overrides,
  }
  const directory = mkdtempSync(join(tmpdir(), 'content-'))
  mkdirSync(join(directory, 'recipes'))
  mkdirSync(join(directory, 'images'))
  writeFileSync(join(directory, 'ingredients.csv'), ingredientsCsv)
  writeFileSync(join(directory, 'recipes/dal.yaml'), stringify(recipe))
  writeFileSync(join(directory, 'images/dal.webp'), 'image')
  try {
    return loadRecipes(directory)[0]
  } finally {
    rmSync(directory, { recursive: true })
  }
}

describe('loadRecipes', () => {
  it('computes carbohydrate per serving without fibre', () => {
    expect(loadRecipe({})?.nutritionPerServing).toMatchObject({ carbsG: 25, fibreG: 5 })
  })

  it('converts sodium to salt', () => {
    expect(loadRecipe({ ingredients: { lentils: '200 g' } })?.nutritionPerServing.saltG).toBe(0.1)
  })

  it('keeps the nutrition per serving when amounts and servings scale together', () => {
    const expectedNutrition = loadRecipe({})?.nutritionPerServing
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 16 }), (servings) => {
        const recipe = loadRecipe({ servings, ingredients: { lentils: `${servings * 50} g` } })
        expect(recipe?.nutritionPerServing).toEqual(expectedNutrition)
      }),
      { seed: 1, numRuns: 16 },
    )
  })

  it('collects the tags of the ingredients', () => {
    expect(loadRecipe({ ingredients: { lentils: '100 g', egg: 2 } })?.tags).toEqual(['egg'])
  })

  it('names the group that gives the most protein', () => {
    expect(loadRecipe({ ingredients: { lentils: '20 g', egg: 4 } })?.mainProtein).toBe('egg')
  })

  it('converts tablespoons to teaspoons', () => {
    expect(
      loadRecipe({ servings: 8, ingredients: { honey: '1 tbsp' } })?.ingredients,
    ).toMatchObject([{ quantity: 3, unit: 'tsp' }])
  })

  it('publishes a photo and a reviewer', () => {
    expect(loadRecipe({ photo: 'dal.webp', reviewedBy: 'Reviewer' })).toMatchObject({
      imageKind: 'photo',
      reviewedBy: 'Reviewer',
    })
  })

  it.each([
    ['an unknown ingredient', { ingredients: { kale: '10 g' } }, 'unknown ingredient "kale"'],
    ['a wrong unit', { ingredients: { lentils: '1 tsp' } }, 'in the unit "g"'],
    ['too much carbohydrate', { ingredients: { lentils: '300 g' } }, 'carbsG is 75.0'],
    ['too much free sugar', { ingredients: { honey: '2 tsp' } }, 'freeSugarsG is 5.7'],
    ['too little fibre', { ingredients: { rice: '100 g' } }, 'fibreG is 0.5'],
    ['typed nutrition', { kcal: 100 }, 'kcal'],
    ['a missing image', { photo: 'none.jpg' }, 'images/none.jpg is missing'],
  ])('names the file and the reason for %s', (_name, overrides, reason) => {
    expect(() => loadRecipe(overrides)).toThrow(new RegExp(`^recipes/dal.yaml: .*${reason}`))
  })

  it('names the line of a missing figure in the ingredient table', () => {
    expect(() => loadRecipe({}, INGREDIENTS_CSV.replace(',350,', ',,'))).toThrow(
      'ingredients.csv line 2: kcal',
    )
  })
})
