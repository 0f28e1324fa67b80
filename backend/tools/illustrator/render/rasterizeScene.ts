import { smoothStep } from '../math/scalar.js'
import {
  createChannel,
  FIELD_HEIGHT,
  FIELD_WIDTH,
  HeightField,
  readChannel,
  SAMPLES_PER_UNIT,
} from './HeightField.js'
import { Material } from './Material.js'
import { OUTSIDE, type Placement, SCENE_HEIGHT, SCENE_WIDTH } from './Placement.js'

/** Smaller pieces settle into the gaps of a pile, whatever their behaviour. */
const MIN_RIGID_EXTENT = 11
/** A submerged surface fades out over this depth. */
const SINK_FADE_DEPTH = 2.5
/** The drop assumed beyond a shape's outline when computing its slope. */
const EDGE_DROP = 0.5

/** Inclusive sample indices. */
interface Bounds {
  left: number
  right: number
  top: number
  bottom: number
}

/** Scratch channels that hold one placement's samples until its elevation is known. */
class Layer {
  readonly heights = createChannel()
  readonly reds = createChannel()
  readonly greens = createChannel()
  readonly blues = createChannel()
  readonly glosses = createChannel()
  readonly alphas = createChannel()
}

const convertToSceneX = (column: number) => column / SAMPLES_PER_UNIT - SCENE_WIDTH / 2
const convertToSceneY = (row: number) => row / SAMPLES_PER_UNIT - SCENE_HEIGHT / 2

function getBounds({ shape, x, y, angle, scale }: Placement): Bounds {
  const cosine = Math.abs(Math.cos(angle))
  const sine = Math.abs(Math.sin(angle))
  const extentX = (cosine * shape.extentX + sine * shape.extentY) * scale
  const extentY = (sine * shape.extentX + cosine * shape.extentY) * scale
  const centerX = x + SCENE_WIDTH / 2
  const centerY = y + SCENE_HEIGHT / 2
  return {
    left: Math.max(0, Math.floor((centerX - extentX) * SAMPLES_PER_UNIT)),
    right: Math.min(FIELD_WIDTH - 1, Math.ceil((centerX + extentX) * SAMPLES_PER_UNIT)),
    top: Math.max(0, Math.floor((centerY - extentY) * SAMPLES_PER_UNIT)),
    bottom: Math.min(FIELD_HEIGHT - 1, Math.ceil((centerY + extentY) * SAMPLES_PER_UNIT)),
  }
}

function sampleShape(placement: Placement, bounds: Bounds, layer: Layer): void {
  const { shape, scale, isInsideClip } = placement
  const cosine = Math.cos(placement.angle) / scale
  const sine = Math.sin(placement.angle) / scale
  const material = new Material()
  for (let row = bounds.top; row <= bounds.bottom; row++) {
    const sceneY = convertToSceneY(row)
    for (let column = bounds.left; column <= bounds.right; column++) {
      const index = row * FIELD_WIDTH + column
      const sceneX = convertToSceneX(column)
      const x = (sceneX - placement.x) * cosine + (sceneY - placement.y) * sine
      const y = (sceneY - placement.y) * cosine - (sceneX - placement.x) * sine
      layer.heights[index] = OUTSIDE
      if (Math.abs(x) > shape.extentX || Math.abs(y) > shape.extentY) continue
      if (isInsideClip && !isInsideClip(sceneX, sceneY)) continue
      material.alpha = 1
      const height = shape.sample(x, y, material)
      if (height === OUTSIDE || Number.isNaN(height)) continue
      layer.heights[index] = Math.max(0, height * scale)
      layer.reds[index] = material.red
      layer.greens[index] = material.green
      layer.blues[index] = material.blue
      layer.glosses[index] = material.gloss
      layer.alphas[index] = material.alpha
    }
  }
}

function isRigid({ shape, sinkRatio }: Placement): boolean {
  return sinkRatio === 0 && !shape.behavior && shape.extentX > MIN_RIGID_EXTENT
}

function computeElevation(
  placement: Placement,
  bounds: Bounds,
  layer: Layer,
  field: HeightField,
): number {
  let sum = 0
  let squareSum = 0
  let count = 0
  let thickness = 0
  for (let row = bounds.top; row <= bounds.bottom; row++) {
    for (let column = bounds.left; column <= bounds.right; column++) {
      const index = row * FIELD_WIDTH + column
      const height = readChannel(layer.heights, index)
      if (height < 0) continue
      const groundHeight = readChannel(field.heights, index)
      sum += groundHeight
      squareSum += groundHeight * groundHeight
      count++
      thickness = Math.max(thickness, height)
    }
  }
  const mean = sum / count
  const deviation = Math.sqrt(Math.max(0, squareSum / count - mean * mean))
  // A rigid piece rests on the high points of uneven ground.
  const restingElevation = isRigid(placement) ? mean + deviation * 0.9 - thickness * 0.1 : mean
  return (placement.elevation ?? restingElevation) - placement.sinkRatio * thickness
}

function blendChannel(channel: Float32Array, index: number, value: number, alpha: number): void {
  const previous = readChannel(channel, index)
  channel[index] = previous + (value - previous) * alpha
}

function getSlope(before: number, height: number, after: number): number {
  const edgeHeight = height - EDGE_DROP
  return (
    (((after < 0 ? edgeHeight : after) - (before < 0 ? edgeHeight : before)) * SAMPLES_PER_UNIT) / 2
  )
}

function compositeLayer(
  placement: Placement,
  bounds: Bounds,
  layer: Layer,
  field: HeightField,
): void {
  const { shape, tiltX, tiltY, sinkRatio } = placement
  const elevation = computeElevation(placement, bounds, layer, field)
  const isDecal = shape.behavior === 'decal'
  const isDraped = placement.elevation === undefined && !isRigid(placement)
  for (let row = bounds.top; row <= bounds.bottom; row++) {
    const rowElevation = elevation + tiltY * (convertToSceneY(row) - placement.y)
    for (let column = bounds.left; column <= bounds.right; column++) {
      const index = row * FIELD_WIDTH + column
      const height = readChannel(layer.heights, index)
      if (height < 0) continue

      const groundHeight = readChannel(field.heights, index)
      let surfaceHeight = rowElevation + height + tiltX * (convertToSceneX(column) - placement.x)
      let alpha = readChannel(layer.alphas, index)
      if (isDecal) {
        surfaceHeight = groundHeight + height * alpha
      } else if (sinkRatio > 0) {
        alpha *= smoothStep(-SINK_FADE_DEPTH, SINK_FADE_DEPTH, surfaceHeight - groundHeight)
        surfaceHeight = Math.max(surfaceHeight, groundHeight)
      } else if (isDraped) {
        surfaceHeight = Math.max(surfaceHeight, groundHeight + 1 + height * 0.3)
      }

      const west = column > bounds.left ? readChannel(layer.heights, index - 1) : height
      const east = column < bounds.right ? readChannel(layer.heights, index + 1) : height
      const north = row > bounds.top ? readChannel(layer.heights, index - FIELD_WIDTH) : height
      const south = row < bounds.bottom ? readChannel(layer.heights, index + FIELD_WIDTH) : height
      const slopeAlpha = isDecal ? alpha * 0.5 : alpha
      blendChannel(field.slopesX, index, getSlope(west, height, east) + tiltX, slopeAlpha)
      blendChannel(field.slopesY, index, getSlope(north, height, south) + tiltY, slopeAlpha)
      blendChannel(field.reds, index, readChannel(layer.reds, index), alpha)
      blendChannel(field.greens, index, readChannel(layer.greens, index), alpha)
      blendChannel(field.blues, index, readChannel(layer.blues, index), alpha)
      blendChannel(field.glosses, index, readChannel(layer.glosses, index), alpha)
      field.heights[index] = surfaceHeight
      if (!isDecal) field.translucencies[index] = shape.isTableware ? 0 : 1
    }
  }
}

/** Stacks the placements in order, each covering the earlier ones. */
export function rasterizeScene(placements: readonly Placement[]): HeightField {
  const field = new HeightField()
  const layer = new Layer()
  for (const placement of placements) {
    const bounds = getBounds(placement)
    sampleShape(placement, bounds, layer)
    compositeLayer(placement, bounds, layer, field)
  }
  return field
}
