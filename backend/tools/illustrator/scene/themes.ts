import type { Color } from '../math/color.js'
import type { Glaze } from '../shapes/vessels.js'

export interface Theme {
  tableColor: Color
  napkinColor: Color
  stripeColor: Color
  metalColor: Color
  glaze: Glaze
}

const BRASS = 0xc9a45a
const STEEL = 0xb4b8bc

const IVORY: Glaze = { color: 0xf9f6ef, rimColor: 0xb99a72, speckle: 0.4, gloss: 0.7 }
const BLUE_RIMMED: Glaze = { color: 0xfbfaf6, rimColor: 0x3c6494, speckle: 0, gloss: 0.7 }
const GREEN_RIMMED: Glaze = { color: 0xfbf9f2, rimColor: 0x3f7c60, speckle: 0, gloss: 0.7 }
const FOREST: Glaze = { color: 0x2f6650, rimColor: 0xc9b48c, speckle: 0.15, gloss: 0.7 }
const CELADON: Glaze = { color: 0xa5d0bb, rimColor: 0xb99a72, speckle: 0.4, gloss: 0.7 }
const INDIGO: Glaze = { color: 0x3c5c80, rimColor: 0xd4c4a0, speckle: 0.1, gloss: 0.7 }
const POWDER_BLUE: Glaze = { color: 0xb8d4e0, rimColor: 0xf6f2e8, speckle: 0.3, gloss: 0.7 }
const TEAL: Glaze = { color: 0x4c9490, rimColor: 0xe4d8bc, speckle: 0.2, gloss: 0.7 }
export const CAST_IRON: Glaze = { color: 0x303233, rimColor: 0x4c4e4f, speckle: 0.1, gloss: 0.5 }

function defineTheme(
  tableColor: Color,
  napkinColor: Color,
  stripeColor: Color,
  glaze: Glaze,
  metalColor = BRASS,
): Theme {
  return { tableColor, napkinColor, stripeColor, glaze, metalColor }
}

export const THEMES: readonly [Theme, ...Theme[]] = [
  defineTheme(0xcfe7d9, 0x2f5f49, 0xdcebe0, IVORY),
  defineTheme(0xf0e6d2, 0x9fc7ae, 0xffffff, FOREST),
  defineTheme(0x2f5c49, 0xe9e4d4, 0x5d8f74, IVORY),
  defineTheme(0xb0d2bc, 0xf1ece0, 0x4f8468, GREEN_RIMMED),
  defineTheme(0xf1e9da, 0x35664f, 0xe6efe6, CELADON),
  defineTheme(0xf3d9c8, 0xfaf4ea, 0xc8704c, TEAL),
  defineTheme(0xf4e2a8, 0xfaf6ec, 0x3f7c60, GREEN_RIMMED, STEEL),
  defineTheme(0xcfe0e8, 0x3c5c80, 0xe8eef2, BLUE_RIMMED, STEEL),
  defineTheme(0xeeeae2, 0xe4b454, 0xfff8e8, INDIGO),
  defineTheme(0xcf8a68, 0xf4ecdc, 0xb8603c, IVORY),
  defineTheme(0xe6d2b0, 0xf8f4ea, 0x4c7494, POWDER_BLUE, STEEL),
  defineTheme(0x34586c, 0xdce8e4, 0x4c7c8c, IVORY),
]
