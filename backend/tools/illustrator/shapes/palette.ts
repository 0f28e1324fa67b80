import type { Color } from '../math/color.js'

export interface Palette {
  /** The flesh. */
  color: Color
  /** A second tone of the flesh: core, mottling or sear. */
  accent: Color
  /** Peel, rind or crust. */
  skin: Color
}

export const GOLDEN_CRUST = 0xd68a2c
export const BROWN_CRUST = 0x96480f
export const CHAR = 0x55250c
export const BLACK_PEPPER = 0x33200f
export const DRIED_HERB = 0x44601e
export const PITH = 0xfffbe0
