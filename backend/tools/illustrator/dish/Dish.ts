import type { RecipeFile } from '../../../src/content/recipeFile.js'
import type { Role } from '../appearance/Appearance.js'
import type { FormName } from '../appearance/pieceForms.js'
import type { Color } from '../math/color.js'
import { sumBy } from '../math/scalar.js'
import type { Palette } from '../shapes/palette.js'

export type LayoutName = NonNullable<RecipeFile['illustration']>['layout']

/** One ingredient as it appears in one serving. */
export interface Component {
  name: string
  role: Role
  grams: number
  /** The number of eggs, slices or vegetables, for ingredients bought by the piece. */
  unitCount: number
  /** The area that the pieces would cover side by side, in square scene units. */
  area: number
  form: FormName
  wholeForm: FormName
  palette: Palette
  blendColor: Color
  pigment: number
  isCooked: boolean
  isBrowned: boolean
  isInTitle: boolean
  /** A seasoning that stays visible as specks. */
  isSprinkled: boolean
}

export interface Dish {
  /** In lower case. */
  title: string
  /** The steps joined together, in lower case. */
  method: string
  /** Ingredients that keep their shape, in the order of the recipe. */
  pieces: Component[]
  /** Raw vegetables that are served in their own dish beside a cooked one. */
  sideSalad: Component[]
  /** Ingredients that form the batter, sauce, dough or dressing. */
  blended: Component[]
  /** The first ingredient listed, which is the shell of a stuffed dish. */
  firstComponent: Component
  isSweet: boolean
}

export const STARCH_ROLES: readonly Role[] = ['starch', 'grain', 'noodle', 'bread']
export const GARNISH_ROLES: readonly Role[] = ['topping', 'herb', 'citrus', 'cream']

export function selectRoles(
  components: readonly Component[],
  ...roles: readonly Role[]
): Component[] {
  return components.filter(({ role }) => roles.includes(role))
}

export function omitRoles(
  components: readonly Component[],
  ...roles: readonly Role[]
): Component[] {
  return components.filter(({ role }) => !roles.includes(role))
}

export function omitComponents(
  components: readonly Component[],
  omitted: readonly (Component | undefined)[],
): Component[] {
  return components.filter(({ name }) => !omitted.some((component) => component?.name === name))
}

/** The pieces that can be mixed into a heap or a filling. */
export function selectFilling(components: readonly Component[]): Component[] {
  return omitRoles(components, 'bread', ...GARNISH_ROLES)
}

export function sumGrams(components: readonly Component[]): number {
  return sumBy(components, ({ grams }) => grams)
}

export function sumArea(components: readonly Component[]): number {
  return sumBy(components, ({ area }) => area)
}

export function findHeaviest(components: readonly Component[]): Component | undefined {
  return components.toSorted((first, second) => second.grams - first.grams)[0]
}

/** The same components in the amount that one of `count` tacos, slices or muffins holds. */
export function divideComponents(components: readonly Component[], count: number): Component[] {
  return components.map((component) => ({
    ...component,
    grams: component.grams / count,
    unitCount: component.unitCount / count,
    area: component.area / count,
  }))
}

export function divideDish(dish: Dish, count: number): Dish {
  return { ...dish, pieces: divideComponents(dish.pieces, count) }
}
