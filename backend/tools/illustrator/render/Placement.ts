import type { Material } from './Material.js'

/** Scene units; the origin is the centre of the image. */
export const SCENE_WIDTH = 800
export const SCENE_HEIGHT = 600

/** What `Shape.sample` returns for a point that the shape does not cover. */
export const OUTSIDE = -1

export interface Shape {
  /** Half the width and height of the bounding box around the origin. */
  extentX: number
  extentY: number
  /**
   * A rigid shape (the default) keeps its own surface, a flexible one drapes over what lies
   * beneath it, and a decal only tints it.
   */
  behavior?: 'flexible' | 'decal'
  isTableware?: boolean
  /** Returns the height at a point, or OUTSIDE, and writes the surface to `material`. */
  sample(x: number, y: number, material: Material): number
}

export interface Placement {
  shape: Shape
  x: number
  y: number
  angle: number
  scale: number
  /** Slope added to the shape's surface. */
  tiltX: number
  tiltY: number
  /** A fixed elevation. Without it the shape rests on whatever was placed before. */
  elevation: number | undefined
  /** The fraction of the shape's thickness that is submerged. */
  sinkRatio: number
  isInsideClip: ((x: number, y: number) => boolean) | undefined
  /** The ingredients that this placement depicts. */
  ingredientNames: readonly string[]
}
