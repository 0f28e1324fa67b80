import { SCENE_HEIGHT, SCENE_WIDTH } from './Placement.js'

/** 1.5 samples per output pixel on each axis; the encoder downsamples them. */
export const SAMPLES_PER_UNIT = 1.35
export const FIELD_WIDTH = Math.round(SCENE_WIDTH * SAMPLES_PER_UNIT)
export const FIELD_HEIGHT = Math.round(SCENE_HEIGHT * SAMPLES_PER_UNIT)
export const SAMPLE_COUNT = FIELD_WIDTH * FIELD_HEIGHT

export function createChannel(): Float32Array {
  return new Float32Array(SAMPLE_COUNT)
}

export function readChannel(channel: Float32Array, index: number): number {
  return channel[index] ?? 0
}

/** The unlit scene from above, as one row-major channel per property. */
export class HeightField {
  readonly heights = createChannel()
  readonly reds = createChannel()
  readonly greens = createChannel()
  readonly blues = createChannel()
  readonly glosses = createChannel()
  readonly slopesX = createChannel()
  readonly slopesY = createChannel()
  /** 1 for food, which scatters light beneath its surface, and 0 for tableware. */
  readonly translucencies = createChannel()
}
