import type { Color } from '../math/color.js'
import type { FormName } from './pieceForms.js'

export type Role =
  | 'protein'
  | 'egg'
  | 'vegetable'
  | 'fruit'
  | 'pulse'
  | 'leaf'
  /** Potatoes, short pasta and other starch in separate pieces. */
  | 'starch'
  | 'grain'
  | 'noodle'
  | 'bread'
  | 'topping'
  | 'herb'
  | 'citrus'
  /** Spoonable, and served as a dollop unless it is blended. */
  | 'cream'
  | 'liquid'
  | 'flour'
  | 'seasoning'

export interface Appearance {
  /** Flesh, then optionally the accent and the skin (see Palette). */
  colors: readonly [Color, Color?, Color?]
  cookedColors?: readonly [Color, Color?, Color?]
  /** The usual piece. Liquids, flours and dissolved seasonings have none. */
  form?: FormName
  cookedForm?: FormName
  /** The form when the ingredient is served on its own instead of mixed with others. */
  wholeForm?: FormName
  /** Drawn size per gram: above 1 for what swells or is airy, below 1 for what cooks down. */
  bulk?: number
  /** Weight per gram in the colour of a blend. The default is 1. */
  pigment?: number
  /** The colour in a blend, where it differs from the flesh. */
  blendColor?: Color
  /** Never drawn as cooked, even in a cooked dish. */
  isRaw?: boolean
}

/** Appearances by ingredient name, as spelt in ingredients.csv. */
export type AppearanceTable = Readonly<Record<string, Appearance>>
