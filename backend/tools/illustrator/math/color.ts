import { clamp, sumBy } from './scalar.js'

/** sRGB as 0xRRGGBB. */
export type Color = number

export interface WeightedColor {
  color: Color
  weight: number
}

type Channels = [red: number, green: number, blue: number]

export const WHITE = 0xffffff
/** Keeps a channel near zero from dominating a geometric mean. */
const CHANNEL_OFFSET = 10

function splitChannels(color: Color): Channels {
  return [color >> 16, (color >> 8) & 255, color & 255]
}

function joinChannels(channels: number[]): Color {
  return channels.reduce((color, channel) => (color << 8) | Math.round(clamp(channel, 0, 255)), 0)
}

/** A geometric mean, which mixes like pigments: red and white give orange, not pink. */
export function averageColors(colors: WeightedColor[]): Color {
  const totalWeight = sumBy(colors, ({ weight }) => weight)
  const averageChannel = (index: 0 | 1 | 2) => {
    const logSum = sumBy(
      colors,
      ({ color, weight }) => Math.log(splitChannels(color)[index] + CHANNEL_OFFSET) * weight,
    )
    return Math.exp(logSum / totalWeight) - CHANNEL_OFFSET
  }
  return joinChannels([averageChannel(0), averageChannel(1), averageChannel(2)])
}

export function mixColors(from: Color, to: Color, amount: number): Color {
  return averageColors([
    { color: from, weight: 1 - amount },
    { color: to, weight: amount },
  ])
}

/** Raises each channel to `exponent`: above 1 is darker and richer, below 1 is paler. */
export function deepenColor(color: Color, exponent: number): Color {
  return joinChannels(splitChannels(color).map((channel) => 255 * (channel / 255) ** exponent))
}

/** Perceived brightness from 0 to 1. */
export function getLuma(color: Color): number {
  const [red, green, blue] = splitChannels(color)
  return (0.3 * red + 0.59 * green + 0.11 * blue) / 255
}
