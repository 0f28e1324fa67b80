import { createBatter, createPalette } from './blends.js'
import { type Component, findHeaviest, type LayoutName, omitRoles, selectRoles } from './Dish.js'
import { getKeyword, type RecipeText, sharesSentence } from './recipeText.js'

const CROUTON_PATTERN = /crouton|cubes|\btear|\btorn|shards|break/
const CROUTON_LAYOUTS: readonly LayoutName[] = [
  'salad',
  'traybake',
  'scramble',
  'nibbles',
  'gratin',
]
const SIDE_BREAD_PATTERN = /(with|and) .*(roti|chapati|flatbread|naan|tortilla|injera|paratha)/
const SIDE_BREAD_LAYOUTS: readonly LayoutName[] = [
  'stew',
  'plate',
  'soup',
  'stir_fry',
  'dip',
  'scramble',
]
const DUMPLING_PATTERN = /dumpling|pakora|sp[aä]tzle|dhokli|gnocchi|wonton|undhiyu/
const DUMPLING_LAYOUTS: readonly LayoutName[] = ['stew', 'soup', 'pasta']
const DUMPLING_COLOR = 0xf0d49c
const FRITTER_PATTERN = /falafel|burger|k[oö]ft|fritter|tikki|ta.ameya/
const FRITTER_LAYOUTS: readonly LayoutName[] = [
  'sandwich',
  'wrap',
  'grain_bowl',
  'salad',
  'lettuce_cups',
]

/** Gives the role and form of a piece that the recipe turns into something else. */
export function convertPiece(component: Component, { layout, method }: RecipeText): Component {
  if (component.role === 'egg' && component.form === 'curd')
    return { ...component, role: 'protein' }
  const isCrouton =
    component.role === 'bread' &&
    CROUTON_LAYOUTS.includes(layout) &&
    sharesSentence(method, getKeyword(component.name), CROUTON_PATTERN)
  return isCrouton
    ? { ...component, role: 'starch', form: 'searedCube', wholeForm: 'searedCube' }
    : component
}

/** Blended ingredients that become pieces again: a flatbread, dumplings or fritters. */
export function listShapedPieces(
  blended: readonly Component[],
  { title, layout }: RecipeText,
): Component[] {
  const flour = findHeaviest(selectRoles(blended, 'flour'))
  if (flour && SIDE_BREAD_LAYOUTS.includes(layout) && SIDE_BREAD_PATTERN.test(title)) {
    const palette = createPalette(flour.blendColor)
    return [{ ...flour, role: 'bread', form: 'flatbread', wholeForm: 'flatbread', palette }]
  }
  if (flour && DUMPLING_LAYOUTS.includes(layout) && DUMPLING_PATTERN.test(title)) {
    const form = /sp[aä]tzle/.test(title) ? 'pod' : 'halfGlobe'
    return [
      {
        ...flour,
        role: 'protein',
        form,
        wholeForm: form,
        palette: createPalette(DUMPLING_COLOR),
        area: flour.area * 2,
      },
    ]
  }
  const base = findHeaviest(selectRoles(blended, 'pulse', 'protein', 'grain'))
  if (base && FRITTER_LAYOUTS.includes(layout) && FRITTER_PATTERN.test(title)) {
    const form = /burger/.test(title) ? 'patty' : 'meatball'
    const palette = createPalette(createBatter(omitRoles(blended, 'cream')).color)
    return [{ ...base, role: 'protein', form, wholeForm: form, palette }]
  }
  return []
}
