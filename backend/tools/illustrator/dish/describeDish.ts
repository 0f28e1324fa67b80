import type { MeasuredIngredient, RecipeFile } from '../../../src/content/recipeFile.js'
import type { Role } from '../appearance/Appearance.js'
import { findAppearance } from '../appearance/findAppearance.js'
import type { FormName } from '../appearance/pieceForms.js'
import { deepenColor } from '../math/color.js'
import { chooseForms } from './chooseForm.js'
import { convertPiece, listShapedPieces } from './conversions.js'
import { type Component, type Dish, type LayoutName, omitComponents, selectRoles } from './Dish.js'
import { inferCooking } from './inferCooking.js'
import { getKeyword, type RecipeText, sharesSentence } from './recipeText.js'

/** Square scene units covered by a gram of food as served. */
const AREA_PER_GRAM = 340
const RAW_LEAF_BULK = 5
const COOKED_LEAF_BULK = 1.1

const SHAPELESS_ROLES: readonly Role[] = ['liquid', 'flour', 'seasoning']
const SHAPED_MINCE_FORMS: readonly FormName[] = ['meatball', 'sausage', 'patty']
const SAVOURY_PATTERN = /onion|garlic|black pepper|chilli|cumin|soy sauce|tomato|chives|olive oil/
const SIDE_SALAD_PATTERN = /(with|and) .*(salad|slaw|raita|cacik|kachumber|tzatziki)/
const SIDE_SALAD_LAYOUTS: readonly LayoutName[] = [
  'gratin',
  'flatbread',
  'pilaf',
  'stuffed',
  'stew',
  'traybake',
  'pasta',
  'omelette',
  'toast',
  'sandwich',
]

/** Here an egg binds the body even if the recipe does not list it as blended. */
const BATTER_LAYOUTS: readonly LayoutName[] = [
  'omelette',
  'pancakes',
  'muffins',
  'bars',
  'bites',
  'patties',
  'meatballs',
  'gratin',
]

type Illustration = NonNullable<RecipeFile['illustration']>

function createComponent(
  measured: MeasuredIngredient,
  servings: number,
  text: RecipeText,
): Component {
  const { name, unit } = measured.ingredient
  const appearance = findAppearance(name)
  if (!appearance) throw new Error(`ingredient "${name}" has no entry in illustrator/appearance`)

  const { role, bulk = 1, pigment = 1 } = appearance
  const keyword = getKeyword(name)
  const { isCooked, isRoasted } = inferCooking(appearance, keyword, text)
  const colors = (isCooked ? appearance.cookedColors : undefined) ?? appearance.colors
  const [color, accent = deepenColor(color, 1.35), skin = color] = colors

  const forms = chooseForms(appearance, keyword, isCooked, text)
  const leafBulk = forms.form === 'wiltedLeaf' ? COOKED_LEAF_BULK : RAW_LEAF_BULK
  const grams = measured.grams / servings
  return {
    name,
    role,
    grams,
    unitCount: unit === 'piece' ? measured.quantity / servings : 1,
    area: grams * AREA_PER_GRAM * bulk * (role === 'leaf' ? leafBulk : 1),
    ...forms,
    palette: { color, accent, skin },
    blendColor: appearance.blendColor ?? color,
    pigment,
    isCooked,
    isBrowned: isRoasted && ['vegetable', 'starch', 'pulse', 'fruit'].includes(role),
    isInTitle: text.title.includes(keyword),
    isSprinkled: role === 'seasoning' && appearance.form !== undefined,
  }
}

function isBlended(
  component: Component,
  { layout, blended }: Illustration,
  method: string,
): boolean {
  if (SHAPELESS_ROLES.includes(component.role)) return true
  if (SHAPED_MINCE_FORMS.includes(component.form)) return false
  if (component.role === 'egg' && /meringue|custard/.test(method)) return true
  if (component.form === 'friedEgg' && /fried egg|fry the .{0,12}egg/.test(method)) return false
  if (component.role === 'egg' && component.form === 'curd') {
    if (BATTER_LAYOUTS.includes(layout)) return true
    // Scrambled egg is beaten, but it is served as curds.
    if (layout === 'scramble' || /scrambl|curds/.test(method)) return false
    if (/dough|batter|loaf tin|knead|breadcrumbs|soak the bread|dip the/.test(method)) return true
  }
  return blended.includes(component.name)
}

function selectSideSalad(
  pieces: readonly Component[],
  { title, method, layout }: RecipeText,
): Component[] {
  const isNamed = SIDE_SALAD_PATTERN.test(title) && SIDE_SALAD_LAYOUTS.includes(layout)
  if (!isNamed && layout !== 'gratin') return []
  return selectRoles(pieces, 'vegetable', 'leaf').filter(({ name, isCooked }) => {
    const keyword = getKeyword(name)
    const isInSalad =
      title.includes(`${keyword} salad`) || sharesSentence(method, keyword, /salad|slaw/)
    return (isNamed && isInSalad) || (!isCooked && layout !== 'sandwich')
  })
}

/** Interprets a recipe as what one serving looks like. */
export function describeDish(recipe: RecipeFile, illustration: Illustration): Dish {
  const title = recipe.title.toLowerCase()
  const method = recipe.steps.join(' ').toLowerCase()
  const { layout } = illustration
  const text = { title, method, layout }
  const components = recipe.ingredients.map((measured) =>
    createComponent(measured, recipe.servings, text),
  )
  const [firstComponent] = components
  if (!firstComponent) throw new Error(`recipe "${recipe.id}" has no ingredients`)
  const listedAsBlended = components.filter((component) =>
    isBlended(component, illustration, method),
  )
  const shaped = listShapedPieces(listedAsBlended, text)
  const blended = omitComponents(listedAsBlended, shaped)
  const pieces = [
    ...omitComponents(components, listedAsBlended).map((piece) => convertPiece(piece, text)),
    ...shaped,
  ]

  const sideSalad = selectSideSalad(pieces, text)
  return {
    title,
    method,
    blended,
    firstComponent,
    sideSalad,
    pieces: omitComponents(pieces, sideSalad),
    isSweet: !components.some(({ name }) => SAVOURY_PATTERN.test(name)),
  }
}
