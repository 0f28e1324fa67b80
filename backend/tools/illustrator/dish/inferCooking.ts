import type { Appearance, Role } from '../appearance/Appearance.js'
import type { LayoutName } from './Dish.js'
import { isObjectOf, type RecipeText, sharesSentence } from './recipeText.js'

const HEAT_PATTERN =
  /\b(fry|fried|roast|simmer|bake|grill|wilt|boil|steam|cook|char|griddle|sear|melt|soften|blanch|medium heat|high heat)/
const LEAF_HEAT_PATTERN = new RegExp(`${HEAT_PATTERN.source}|minute|seconds|the pan`)
const BROWNING_PATTERN = /\b(roast|grill|char\b|charred|griddle|golden|browned)/
const COOKED_LAYOUTS: readonly LayoutName[] = [
  'soup',
  'stew',
  'stir_fry',
  'pasta',
  'pilaf',
  'traybake',
  'gratin',
  'stuffed',
  'skillet_eggs',
  'omelette',
  'scramble',
  'muffins',
]

/** Reads from the layout, the title and the steps whether an ingredient is heated and browned. */
export function inferCooking(
  { role, isRaw }: Appearance & { role: Role },
  keyword: string,
  { title, method, layout }: RecipeText,
): { isCooked: boolean; isRoasted: boolean } {
  if (isRaw) return { isCooked: false, isRoasted: false }
  const isRoasted =
    layout === 'traybake' ||
    isObjectOf(title, keyword, 'roast|char|grill|griddle|crisp') ||
    sharesSentence(method, keyword, BROWNING_PATTERN)
  const isHotNoodles = layout === 'noodles' && !/salad|cold|jar|bowl/.test(title)
  const isHeated = sharesSentence(
    method,
    keyword,
    role === 'leaf' ? LEAF_HEAT_PATTERN : HEAT_PATTERN,
  )
  return {
    isCooked: isRoasted || isHotNoodles || isHeated || COOKED_LAYOUTS.includes(layout),
    isRoasted,
  }
}
