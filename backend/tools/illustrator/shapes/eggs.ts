import { sampleFractal, sampleSpecks } from '../math/noise.js'
import type { Random } from '../math/Random.js'
import { getBevelHeight, getDomeHeight, getLength, smoothStep } from '../math/scalar.js'
import { OUTSIDE, type Shape } from '../render/Placement.js'
import { BLACK_PEPPER, GOLDEN_CRUST, type Palette } from './palette.js'

const EGG_WHITE = 0xfffcf3
const YOLK_HALO = 0xffe3a0
const RUNNY_YOLK = 0xffac0e
const SET_YOLK = 0xfdc936
const YOLK_SHADE = 0xf58a05

export function createBoiledEggHalf(_palette: Palette, random: Random): Shape {
  const offset = random.getNoiseOffset()
  const radius = 45
  return {
    extentX: radius * 1.3,
    extentY: radius * 1.1,
    sample(x, y, material) {
      const distance = getLength(x / 1.28, y / (1 - (x / radius) * 0.1)) / radius
      if (distance > 1) return OUTSIDE
      const grain = sampleFractal(x * 0.2 + offset, y * 0.2)
      const yolkDistance = getLength(x + 5, y) / (radius * 0.62)
      const yolk = smoothStep(1.03, 0.97, yolkDistance)
      material.setSurface(EGG_WHITE, 0.6 + yolk * 0.2)
      material.mixColor(SET_YOLK, yolk)
      material.mixColor(YOLK_SHADE, smoothStep(0.85, 0.3, yolkDistance + grain * 0.2) * 0.85)
      material.mixColor(BLACK_PEPPER, sampleSpecks(x * 0.36 + offset, y * 0.36, 0.9))
      return 22 * getBevelHeight((1 - distance) * radius, 6) + yolk * (grain * 0.5 - 1.2)
    },
  }
}

/** A whole egg with a visible yolk. A fried egg spreads and has a browned edge. */
export function createWholeEgg(method: 'fried' | 'poached' | 'baked', random: Random): Shape {
  const offset = random.getNoiseOffset()
  const radius = method === 'poached' ? 62 : 80
  const thickness = method === 'poached' ? 30 : 12
  return {
    extentX: radius * 1.35,
    extentY: radius * 1.25,
    sample(x, y, material) {
      const noise = sampleFractal(x * 0.024 + offset, y * 0.024)
      const distance = getLength(x / 1.08, y) / radius + noise * 0.17
      if (distance > 1) return OUTSIDE
      const grain = sampleFractal(x * 0.15 + offset, y * 0.15)
      const yolkDistance = getLength(x + 5, y) / (radius * 0.42) + noise * 0.04
      const whiteHeight = 4 + thickness * getDomeHeight(distance) + noise * 4 + grain * 0.2
      if (yolkDistance < 1) {
        material.setSurface(RUNNY_YOLK, 1)
        material.mixColor(YOLK_SHADE, yolkDistance ** 3 * 0.7)
        return whiteHeight + (1 - yolkDistance ** 2) ** 0.8 * radius * 0.2
      }
      material.setSurface(EGG_WHITE, 0.6)
      material.mixColor(YOLK_HALO, smoothStep(1.25, 1, yolkDistance) * 0.5)
      material.mixColor(BLACK_PEPPER, sampleSpecks(x * 0.36 + offset, y * 0.36, 0.9))
      if (method === 'fried')
        material.mixColor(GOLDEN_CRUST, smoothStep(0.84, 1, distance + grain * 0.1))
      if (method === 'baked') material.alpha = smoothStep(1, 0.86, distance + grain * 0.03)
      return whiteHeight
    },
  }
}
