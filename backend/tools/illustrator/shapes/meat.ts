import { sampleFractal, sampleSpecks } from '../math/noise.js'
import type { Random } from '../math/Random.js'
import {
  getBevelHeight,
  getBoxInset,
  getDomeHeight,
  getLength,
  smoothStep,
} from '../math/scalar.js'
import { OUTSIDE, type Shape } from '../render/Placement.js'
import { CHAR, DRIED_HERB, type Palette } from './palette.js'

const BONE = 0xf0dfbc

/** One slice of a carved breast or steak, with its crust along the outer edge. */
export function createMeatSlice({ color, accent, skin }: Palette, random: Random): Shape {
  const offset = random.getNoiseOffset()
  const length = 82
  const width = 27
  return {
    extentX: width * 1.8,
    extentY: length * 1.1,
    sample(straightX, y, material) {
      const x = straightX + ((y * y) / length) * 0.16 - 4
      const noise = sampleFractal(x * 0.07 + offset, y * 0.07)
      const inset =
        getBoxInset(x, y, width * (1 - (y / length) ** 2 * 0.25), length, width * 0.8) + noise * 2.2
      if (inset < 0) return OUTSIDE
      const fibre = sampleFractal(x * 0.1 + y * 0.07 + offset, y * 0.42 - x * 0.2)
      const grain = sampleFractal(x * 0.3 + offset, y * 0.3)
      const crust = Math.max(smoothStep(2, -4, x + noise * 5), smoothStep(5, 1, inset) * 0.7)
      material.setSurface(color, 0.35 + crust * 0.4)
      material.scaleColor(1 + fibre * 0.05)
      material.mixColor(accent, crust * (0.95 + noise * 0.4))
      material.mixColor(
        skin,
        crust * smoothStep(0.1, 0.95, Math.sin(y * 0.17 + x * 0.12 + 1) + grain * 0.5),
      )
      material.mixColor(DRIED_HERB, crust * sampleSpecks(x * 0.35 + offset, y * 0.35, 0.72))
      return (
        20 * getBevelHeight(inset, 7) -
        Math.max(0, x) * 0.35 +
        fibre * 0.55 * (1 - crust) +
        grain * crust * 0.8
      )
    },
  }
}

interface CutletOptions extends Palette {
  length: number
  width: number
  hasGrillMarks: boolean
}

/** A whole breast, thigh, chop or steak. */
export function createCutlet(
  { color, accent, skin, length, width, hasGrillMarks }: CutletOptions,
  random: Random,
): Shape {
  const offset = random.getNoiseOffset()
  return {
    extentX: length * 1.15,
    extentY: width * 1.45,
    sample(x, straightY, material) {
      const along = x / length
      const y = straightY + along * along * width * 0.22 - 5
      const noise = sampleFractal(x * 0.022 + offset, y * 0.022)
      const inset =
        (1 - getLength(along * (0.8 + 0.2 * Math.abs(along)), y / width / (1 - along * 0.2))) *
          width +
        noise * 9
      if (inset < 0) return OUTSIDE
      const grain = sampleFractal(x * 0.11 + offset, y * 0.16)
      const top = smoothStep(2, 16, inset)
      const mark = hasGrillMarks
        ? smoothStep(0.45, 0.95, Math.sin((x - y * 0.7) * 0.13) + grain * 0.35) * top
        : 0
      material.setSurface(color, 0.72)
      material.mixColor(accent, 0.6 + top * 0.35 + grain * 0.3)
      material.mixColor(
        skin,
        smoothStep(-0.3, 0.8, sampleFractal(x * 0.035, y * 0.035 + offset) + grain * 0.4) *
          top *
          0.8,
      )
      material.mixColor(CHAR, mark * 0.75)
      material.mixColor(DRIED_HERB, sampleSpecks(x * 0.3 + offset, y * 0.3, 0.76))
      return 30 * getBevelHeight(inset, 28) + noise * 5 + grain * 1.2 - mark * 1.5
    },
  }
}

export function createDrumstick({ color, accent, skin }: Palette, random: Random): Shape {
  const offset = random.getNoiseOffset()
  return {
    extentX: 112,
    extentY: 54,
    sample(x, y, material) {
      const grain = sampleFractal(x * 0.08 + offset, y * 0.08)
      const knuckle = smoothStep(80, 96, x) * 7
      const halfWidth =
        (11 + 37 * smoothStep(62, -35, x) + knuckle) *
          getBevelHeight(x + 110, 52) *
          getBevelHeight(110 - x, 9) +
        grain * 2
      if (!(Math.abs(y) < halfWidth)) return OUTSIDE
      material.setSurface(accent, 0.75)
      material.mixColor(color, -grain * 0.4)
      material.mixColor(skin, 0.3 + sampleFractal(x * 0.035, y * 0.035 + offset) + grain * 0.4)
      material.mixColor(BONE, smoothStep(58, 68, x + grain * 8) * 0.8)
      return halfWidth * 0.8 * getDomeHeight(y / halfWidth) + grain * 1.4 + 2
    },
  }
}
