import { sampleCells, sampleNoise } from '../math/noise.js'
import type { Random } from '../math/Random.js'
import { getPolarPoint } from '../math/regions.js'
import {
  getBevelHeight,
  getDomeHeight,
  getLength,
  GOLDEN_ANGLE,
  smoothStep,
  TAU,
} from '../math/scalar.js'
import type { Material } from '../render/Material.js'
import { OUTSIDE, type Shape } from '../render/Placement.js'
import type { Palette } from './palette.js'

const FLORET_RADIUS = 44
const BUD_COUNT = 11

function createBuds(random: Random) {
  const startAngle = random.getNumber(0, TAU)
  return Array.from({ length: BUD_COUNT }, (_, index) => {
    const distance = Math.sqrt(index / BUD_COUNT) * FLORET_RADIUS * 0.72
    const { x, y } = getPolarPoint(startAngle + index * GOLDEN_ANGLE, distance)
    return {
      x: x * 0.72 + FLORET_RADIUS * 0.15,
      y,
      radius: FLORET_RADIUS * random.getNumber(0.3, 0.41),
      elevation: (1 - index / 13) * FLORET_RADIUS * 0.3,
    }
  })
}

function sampleStem(x: number, y: number, material: Material, { accent, skin }: Palette): number {
  const halfWidth = FLORET_RADIUS * (0.17 + 0.4 * smoothStep(-FLORET_RADIUS * 0.95, 0, x))
  const endInset = x + FLORET_RADIUS * 1.1
  if (x > 0 || endInset < 0 || Math.abs(y) > halfWidth) return OUTSIDE
  const rib = Math.cos((y / halfWidth) * 7) * smoothStep(-FLORET_RADIUS, -FLORET_RADIUS * 0.4, x)
  material.setSurface(skin, 0.55)
  material.mixColor(accent, 0.2 - rib * 0.3)
  return 3 + getDomeHeight(y / halfWidth) * 9 * getBevelHeight(endInset, 3) + rib * 1.2
}

/** Broccoli or cauliflower. The stem takes the skin colour. */
export function createFloret(palette: Palette, random: Random): Shape {
  const offset = random.getNoiseOffset()
  const buds = createBuds(random)
  return {
    extentX: FLORET_RADIUS * 1.2,
    extentY: FLORET_RADIUS * 1.15,
    sample(x, y, material) {
      const roughness = sampleNoise(x * 0.4 + offset, y * 0.4) * 0.09
      let height = OUTSIDE
      let topDome = 0
      for (const bud of buds) {
        const distance = getLength(x - bud.x, y - bud.y) / bud.radius + roughness
        if (distance >= 1) continue
        const dome = getDomeHeight(distance)
        const budHeight = bud.elevation + dome * bud.radius * 0.8
        if (budHeight > height) {
          height = budHeight
          topDome = dome
        }
      }
      if (height === OUTSIDE) return sampleStem(x, y, material, palette)
      const cell = sampleCells(x * 0.22 + offset, y * 0.22)
      material.setSurface(palette.color, 0.3)
      material.mixColor(palette.accent, topDome * 0.85 - cell * 0.7 + 0.12)
      return height + 7 - cell * cell * 2.2
    },
  }
}
