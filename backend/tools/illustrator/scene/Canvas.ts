import type { Component } from '../dish/Dish.js'
import type { Random } from '../math/Random.js'
import type { Outline } from '../math/regions.js'
import type { Placement, Shape } from '../render/Placement.js'

export interface Transform {
  x: number
  y: number
  angle: number
  scale: number
}

export interface PlaceOptions extends Partial<Transform> {
  /** The greatest slope of a random tilt. */
  tilt?: number
  elevation?: number | undefined
  sinkRatio?: number
  depicts?: readonly Component[]
}

const IDENTITY: Transform = { x: 0, y: 0, angle: 0, scale: 1 }

function combineTransforms(
  outer: Transform,
  { x = 0, y = 0, angle = 0, scale = 1 }: Partial<Transform>,
): Transform {
  const cosine = Math.cos(outer.angle) * outer.scale
  const sine = Math.sin(outer.angle) * outer.scale
  return {
    x: outer.x + x * cosine - y * sine,
    y: outer.y + x * sine + y * cosine,
    angle: outer.angle + angle,
    scale: outer.scale * scale,
  }
}

/** Converts a predicate on local coordinates to one on the coordinates outside `transform`. */
function transformClip(isInside: (x: number, y: number) => boolean, transform: Transform) {
  const cosine = Math.cos(transform.angle) / transform.scale
  const sine = Math.sin(transform.angle) / transform.scale
  return (outerX: number, outerY: number) => {
    const x = outerX - transform.x
    const y = outerY - transform.y
    return isInside(x * cosine + y * sine, y * cosine - x * sine)
  }
}

/** Records placements without rasterising them. Derived canvases share one list. */
export class Canvas {
  constructor(
    readonly random: Random,
    readonly placements: Placement[] = [],
    private readonly transform = IDENTITY,
    private readonly isInsideClip?: Placement['isInsideClip'],
  ) {}

  moveTo(transform: Partial<Transform>): Canvas {
    return new Canvas(
      this.random,
      this.placements,
      combineTransforms(this.transform, transform),
      this.isInsideClip,
    )
  }

  rotateRandomly(maxAngle = Math.PI): Canvas {
    return this.moveTo({ angle: this.random.getJitter(maxAngle) })
  }

  /** Replaces the current clip. */
  clipTo(outline: Pick<Outline, 'getInset'>): Canvas {
    const isInside = transformClip((x, y) => outline.getInset(x, y) >= 0, this.transform)
    return new Canvas(this.random, this.placements, this.transform, isInside)
  }

  place(shape: Shape, options: PlaceOptions = {}): void {
    const { tilt = 0, elevation, sinkRatio = 0, depicts = [] } = options
    const { x, y, angle, scale } = combineTransforms(this.transform, options)
    this.placements.push({
      shape,
      x,
      y,
      angle,
      scale,
      elevation,
      sinkRatio,
      tiltX: this.random.getJitter(tilt),
      tiltY: this.random.getJitter(tilt),
      isInsideClip: this.isInsideClip,
      ingredientNames: depicts.map(({ name }) => name),
    })
  }

  /** Appends another canvas's placements under this canvas's transform. */
  append({ placements }: Canvas): void {
    for (const placement of placements) {
      const { elevation, isInsideClip } = placement
      this.placements.push({
        ...placement,
        ...combineTransforms(this.transform, placement),
        elevation: elevation && elevation * this.transform.scale,
        isInsideClip: isInsideClip && transformClip(isInsideClip, this.transform),
      })
    }
  }

  selectUndrawn(components: readonly Component[]): Component[] {
    return components.filter(
      ({ name }) => !this.placements.some(({ ingredientNames }) => ingredientNames.includes(name)),
    )
  }
}
