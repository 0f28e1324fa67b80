import { type Color, deepenColor, WHITE } from '../math/color.js'
import { sampleNoise } from '../math/noise.js'
import type { Random } from '../math/Random.js'
import {
  getBevelHeight,
  getBoxInset,
  getDomeHeight,
  getLength,
  smoothStep,
} from '../math/scalar.js'
import { OUTSIDE, SCENE_WIDTH, type Shape } from '../render/Placement.js'

const CHOPSTICK_WOOD = 0xcfa068
const SKEWER_WOOD = 0xd9b47a

type TableFinish = 'plaster' | 'planks' | 'tiles'
type NapkinPattern = 'border' | 'stripes' | 'check'
export type Utensil = 'fork' | 'spoon' | 'chopsticks'

export function createTable(color: Color, finish: TableFinish): Shape {
  const getJoint = (position: number, pitch: number) =>
    smoothStep(2.5, 0.5, Math.abs(((position + 2000) % pitch) - pitch / 2))
  return {
    extentX: SCENE_WIDTH,
    extentY: SCENE_WIDTH,
    isTableware: true,
    sample(x, y, material) {
      const noise =
        finish === 'planks' ? sampleNoise(x * 0.005, y * 0.11) : sampleNoise(x * 0.012, y * 0.012)
      const joint =
        finish === 'plaster'
          ? 0
          : Math.max(getJoint(y, 150), finish === 'tiles' ? getJoint(x, 150) : 0)
      material.setSurface(color, 0.1)
      material.scaleColor(1 + noise * 0.018 - joint * 0.04)
      return 3 + noise * 0.2 - joint * 0.8
    },
  }
}

export function createNapkin(
  color: Color,
  stripeColor: Color,
  pattern: NapkinPattern,
  random: Random,
): Shape {
  const offset = random.getNoiseOffset()
  const getStripe = (position: number, threshold: number) =>
    smoothStep(threshold, threshold + 0.15, Math.sin(position * 0.17))
  const getPattern = (x: number, y: number) => {
    if (pattern === 'stripes') return getStripe(x, 0.8) * 0.6
    if (pattern === 'check') return (getStripe(x * 0.7, 0) + getStripe(y * 0.7, 0)) * 0.2
    return smoothStep(3, 2, Math.abs(Math.abs(Math.abs(x) - 124) - 6)) * 0.75
  }
  return {
    extentX: 170,
    extentY: 285,
    isTableware: true,
    sample(flatX, y, material) {
      const fold = sampleNoise(
        flatX * 0.022 + sampleNoise(y * 0.007, offset) * 1.3 + offset,
        y * 0.004,
      )
      const x = flatX + fold * 5
      const inset = getBoxInset(x, y + fold * 7, 160, 270, 6)
      if (inset < 0) return OUTSIDE
      material.setSurface(color, 0)
      material.mixColor(stripeColor, getPattern(x, y))
      material.scaleColor(
        1 + (sampleNoise(x * 0.7, y * 0.07) + sampleNoise(x * 0.07, y * 0.7)) * 0.018,
      )
      const crease = sampleNoise(x * 0.06 + y * 0.02, y * 0.012 + offset)
      return (
        7 + fold * 5 * getBevelHeight(inset + 4, 24) + crease * 1.6 + smoothStep(9, 7, inset) * 0.8
      )
    },
  }
}

function sampleSpoon(x: number, y: number, handleInset: number): number {
  const distance = getLength(x / (35 - (y + 140) * 0.06), (y + 140) / 52)
  if (distance < 1) return 4 + distance * distance * 8 * getBevelHeight((1 - distance) * 35 + 1, 2)
  return handleInset < 0 ? OUTSIDE : 8 + 4 * getBevelHeight(handleInset, 8)
}

function sampleFork(x: number, y: number, handleInset: number): number {
  const headInset = getBoxInset(x, y + 137, 23 * (1 - smoothStep(-125, -80, y) * 0.8), 58, 4)
  const tineInset = y < -138 ? 4.2 + (y + 138) * 0.035 - Math.abs(((x + 52) % 13) - 6.5) : Infinity
  const inset = Math.max(handleInset, Math.min(headInset, tineInset))
  return inset < 0 ? OUTSIDE : 7 + 3.5 * getBevelHeight(inset, 6) + Math.sin(y * 0.04) * 2.5
}

function sampleChopsticks(x: number, y: number): number {
  const halfWidth = 4.6 + y * 0.009
  const inset = halfWidth - Math.abs(Math.abs(x) - 11 - y * 0.025)
  return inset < 0 ? OUTSIDE : 3 + 7 * getBevelHeight(inset, halfWidth)
}

export function createUtensil(utensil: Utensil, metalColor: Color): Shape {
  const highlightColor = deepenColor(metalColor, 0.25)
  const shadeColor = deepenColor(metalColor, 2.6)
  return {
    extentX: 40,
    extentY: 210,
    isTableware: true,
    sample(x, y, material) {
      if (utensil === 'chopsticks') {
        material.setSurface(y > 120 ? shadeColor : CHOPSTICK_WOOD, 0.5)
        return sampleChopsticks(x, y)
      }
      material.setSurface(metalColor, 0.95)
      material.mixColor(highlightColor, smoothStep(0, 1, Math.sin(y * 0.028 - x * 0.07 + 1)) * 0.75)
      material.mixColor(shadeColor, smoothStep(0.2, 1, Math.sin(y * 0.021 + x * 0.09)) * 0.5)
      const handleInset = getBoxInset(x, y - 45, 5 + smoothStep(-60, 190, y) * 6, 150, 9)
      return utensil === 'spoon' ? sampleSpoon(x, y, handleInset) : sampleFork(x, y, handleInset)
    },
  }
}

/** A wooden skewer, or with `stripeColor` a paper straw, along the x axis. */
export function createStick(length: number, radius: number, stripeColor?: Color): Shape {
  return {
    extentX: length,
    extentY: radius,
    isTableware: true,
    sample(x, y, material) {
      material.setSurface(stripeColor === undefined ? SKEWER_WOOD : WHITE, 0.3)
      if (stripeColor !== undefined)
        material.mixColor(stripeColor, smoothStep(-0.1, 0.1, Math.sin((x + y) * 0.16)))
      return 4 + radius * getDomeHeight(y / radius)
    },
  }
}
