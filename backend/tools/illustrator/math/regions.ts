import type { Random } from './Random.js'
import { getBoxInset, getLength, TAU } from './scalar.js'

export interface Point {
  x: number
  y: number
}

/** An area that pieces can be scattered over. */
export interface Region {
  area: number
  /** A uniformly distributed point about `margin` or more inside the outline. */
  samplePoint(random: Random, margin: number): Point
}

/** A region centred on the origin that can also be filled or used as a clip. */
export interface Outline extends Region {
  extentX: number
  extentY: number
  /** Approximate signed distance to the outline, positive inside. */
  getInset(x: number, y: number): number
}

const MIN_SAMPLE_EXTENT = 4

export function getPolarPoint(angle: number, distance: number): Point {
  return { x: Math.cos(angle) * distance, y: Math.sin(angle) * distance }
}

export function listRingPositions(count: number, radius: number): Point[] {
  return Array.from({ length: count }, (_, index) => getPolarPoint((index * TAU) / count, radius))
}

function shrinkExtent(extent: number, margin: number): number {
  return Math.max(MIN_SAMPLE_EXTENT, extent - margin)
}

export function createEllipse(extentX: number, extentY = extentX): Outline {
  const minorExtent = Math.min(extentX, extentY)
  return {
    extentX,
    extentY,
    area: Math.PI * extentX * extentY,
    getInset: (x, y) => (1 - getLength(x / extentX, y / extentY)) * minorExtent,
    samplePoint(random, margin) {
      const { x, y } = getPolarPoint(random.getNumber(0, TAU), Math.sqrt(random.getNumber()))
      return { x: x * shrinkExtent(extentX, margin), y: y * shrinkExtent(extentY, margin) }
    },
  }
}

export function createEllipseOfArea(area: number, aspect = 1): Outline {
  const extentY = Math.sqrt(area / Math.PI / aspect)
  return createEllipse(extentY * aspect, extentY)
}

export function createBox(extentX: number, extentY: number, cornerRadius: number): Outline {
  const getInset = (x: number, y: number) => getBoxInset(x, y, extentX, extentY, cornerRadius)
  return {
    extentX,
    extentY,
    area: 4 * extentX * extentY - (4 - Math.PI) * cornerRadius ** 2,
    getInset,
    samplePoint(random, margin) {
      const x = random.getJitter(shrinkExtent(extentX, margin))
      const y = random.getJitter(shrinkExtent(extentY, margin))
      const cornerScale = getInset(x, y) < margin ? 0.85 : 1
      return { x: x * cornerScale, y: y * cornerScale }
    },
  }
}

export function createSector(
  fromAngle: number,
  toAngle: number,
  innerRadius: number,
  outerRadius: number,
): Region {
  return {
    area: ((toAngle - fromAngle) / 2) * (outerRadius ** 2 - innerRadius ** 2),
    samplePoint(random, margin) {
      const maxRadius = Math.max(innerRadius, outerRadius - margin)
      const distance = Math.sqrt(random.getNumber(innerRadius ** 2, maxRadius ** 2))
      return getPolarPoint(random.getNumber(fromAngle, toAngle), distance)
    },
  }
}
