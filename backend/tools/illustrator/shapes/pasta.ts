import type { Color } from '../math/color.js'
import { sampleFractal } from '../math/noise.js'
import type { Random } from '../math/Random.js'
import { getBevelHeight, getDomeHeight, getLength, smoothStep, TAU } from '../math/scalar.js'
import { OUTSIDE, type Shape } from '../render/Placement.js'
import { GOLDEN_CRUST, type Palette } from './palette.js'

export function createPenne({ color, accent }: Palette, random: Random): Shape {
  const tint = random.getNumber(0, 0.5)
  return {
    extentX: 50,
    extentY: 13,
    sample(x, y, material) {
      const along = x + y * 0.9
      const section = getDomeHeight(y / 13)
      if (Math.abs(along) > 32 + section * 5) return OUTSIDE
      const opening = smoothStep(1, 0.7, getLength((along - 29) / 6, y / 10))
      const ridge = Math.cos(y * 1.5)
      material.setSurface(color, 0.55)
      material.mixColor(accent, tint - ridge * 0.2 + opening)
      return 3 + section * 13 + ridge * 0.45 - opening * 8
    },
  }
}

export function createFusilli({ color, accent }: Palette, random: Random): Shape {
  const phaseOffset = random.getNumber(0, TAU)
  return {
    extentX: 40,
    extentY: 16,
    sample(x, y, material) {
      const blade = Math.abs(Math.sin((x + y * 0.7) * 0.2 + phaseOffset))
      const across = y / ((9 + blade * 6.5) * getBevelHeight(40 - Math.abs(x), 8))
      if (!(Math.abs(across) < 1)) return OUTSIDE
      material.setSurface(color, 0.55)
      material.mixColor(accent, 0.9 - blade)
      return 3 + getDomeHeight(across) * (7 + blade * blade * 7)
    },
  }
}

/** A half-moon dumpling with a pleated edge. */
export function createDumpling(color: Color, isFried: boolean, random: Random): Shape {
  const offset = random.getNoiseOffset()
  const radius = 76
  return {
    extentX: radius + 4,
    extentY: radius * 0.6,
    sample(x, centeredY, material) {
      const y = centeredY + radius * 0.42
      const pleat = Math.sin(Math.atan2(y, x) * 20)
      const edgeInset = radius - getLength(x, y * 1.08) + pleat * 1.5
      const inset = Math.min(edgeInset, y - (x * x) / 700 + 6)
      if (inset < 0) return OUTSIDE
      const noise = sampleFractal(x * 0.04 + offset, y * 0.04)
      const bulge = getBevelHeight(Math.max(0, edgeInset - 14), 30)
      material.setSurface(color, 0.62)
      material.mixColor(
        GOLDEN_CRUST,
        smoothStep(-0.3, 0.6, noise) * bulge * (isFried ? 0.85 : 0.15),
      )
      return (8 + 22 * bulge) * getBevelHeight(inset, 9) + pleat * 2.2 * (1 - bulge) + noise * 2
    },
  }
}
