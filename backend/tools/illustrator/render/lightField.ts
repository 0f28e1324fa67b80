import { clamp, getLength, smoothStep } from '../math/scalar.js'
import { blurChannel } from './blurChannel.js'
import {
  createChannel,
  FIELD_HEIGHT,
  FIELD_WIDTH,
  type HeightField,
  readChannel,
  SAMPLE_COUNT,
  SAMPLES_PER_UNIT,
} from './HeightField.js'

export const RGB_CHANNEL_COUNT = 3

const OCCLUSION_SCALES = [
  { radius: 2, depthRange: 3, weight: 0.36 },
  { radius: 7, depthRange: 8, weight: 0.48 },
  { radius: 24, depthRange: 24, weight: 0.45 },
] as const

/** Directions on the area light: columns travelled per row, and the steepness of the ray. */
const LIGHT_SAMPLES = [
  { shift: 0.3, slope: 0.9 },
  { shift: 0.5, slope: 1.35 },
  { shift: 0.65, slope: 0.68 },
  { shift: 0.85, slope: 1.55 },
  { shift: 0.95, slope: 0.85 },
] as const

const LIGHT_DIRECTION = { x: -0.46, y: -0.58, z: 0.67 } as const
/** Halfway between the light and the camera. */
const HALF_VECTOR = { x: -0.27, y: -0.35, z: 0.897 } as const
const SHARP_SHADOW_RADIUS = 1
const SOFT_SHADOW_RADIUS = 9
/** Linear intensities above this are compressed instead of clipped. */
const TONE_SHOULDER = 0.72

function computeOcclusion({ heights }: HeightField): Float32Array {
  const occlusion = createChannel()
  for (const { radius, depthRange, weight } of OCCLUSION_SCALES) {
    const meanHeights = blurChannel(heights, radius)
    for (let index = 0; index < SAMPLE_COUNT; index++) {
      const depth = readChannel(meanHeights, index) - readChannel(heights, index)
      if (depth > 0)
        occlusion[index] = readChannel(occlusion, index) + (weight * depth) / (depth + depthRange)
    }
  }
  return occlusion
}

/** Sweeps the horizon down the image once per light sample. */
function computeShadow({ heights }: HeightField): Float32Array {
  const shadow = createChannel()
  for (const { shift, slope } of LIGHT_SAMPLES) {
    const dropPerRow = (slope * getLength(1, shift)) / SAMPLES_PER_UNIT
    const horizons = heights.slice()
    for (let row = 1; row < FIELD_HEIGHT; row++) {
      for (let column = 1; column < FIELD_WIDTH; column++) {
        const index = row * FIELD_WIDTH + column
        const north = readChannel(horizons, index - FIELD_WIDTH)
        const northWest = readChannel(horizons, index - FIELD_WIDTH - 1)
        const horizon = north * (1 - shift) + northWest * shift - dropPerRow
        const depth = horizon - readChannel(heights, index)
        if (depth <= 0) continue
        horizons[index] = horizon
        shadow[index] = readChannel(shadow, index) + depth / (depth + 3) / LIGHT_SAMPLES.length
      }
    }
  }
  return shadow
}

/** Tableware receives the longest shadows, so it takes the widest penumbra. */
function softenShadow(shadow: Float32Array, { translucencies }: HeightField): Float32Array {
  const result = blurChannel(shadow, SHARP_SHADOW_RADIUS)
  const softShadow = blurChannel(shadow, SOFT_SHADOW_RADIUS)
  for (let index = 0; index < SAMPLE_COUNT; index++) {
    const softness = readChannel(translucencies, index) > 0 ? 0.15 : 0.72
    result[index] =
      readChannel(result, index) * (1 - softness) + readChannel(softShadow, index) * softness
  }
  return result
}

function mapTone(intensity: number): number {
  if (intensity < TONE_SHOULDER) return 255 * Math.sqrt(Math.max(0, intensity))
  const excess = Math.min(3, (intensity - TONE_SHOULDER) / (1 - TONE_SHOULDER))
  // A rational approximation of tanh, which reaches 1 at 3.
  const compressed = (excess * (27 + excess * excess)) / (27 + 9 * excess * excess)
  return 255 * Math.sqrt(TONE_SHOULDER + (1 - TONE_SHOULDER) * compressed)
}

function computeSpecular(alignment: number, gloss: number): number {
  const fourthPower = alignment * alignment * alignment * alignment
  const sheen = fourthPower * fourthPower * fourthPower * fourthPower
  return gloss * 0.05 * sheen + gloss * gloss * 0.6 * smoothStep(0.968, 0.995, alignment)
}

/** Lights the field with one area light from the top left and returns RGB bytes. */
export function lightField(field: HeightField): Uint8Array {
  const occlusion = computeOcclusion(field)
  const shadow = softenShadow(computeShadow(field), field)
  const pixels = new Uint8Array(SAMPLE_COUNT * RGB_CHANNEL_COUNT)
  for (let index = 0; index < SAMPLE_COUNT; index++) {
    const slopeX = readChannel(field.slopesX, index)
    const slopeY = readChannel(field.slopesY, index)
    const normalZ = 1 / Math.sqrt(slopeX * slopeX + slopeY * slopeY + 1)
    const lightCosine =
      (LIGHT_DIRECTION.z - slopeX * LIGHT_DIRECTION.x - slopeY * LIGHT_DIRECTION.y) * normalZ
    const alignment = (HALF_VECTOR.z - slopeX * HALF_VECTOR.x - slopeY * HALF_VECTOR.y) * normalZ
    const visibility = 1 - readChannel(shadow, index)
    const openness = clamp(1 - readChannel(occlusion, index))
    const translucency = readChannel(field.translucencies, index)

    const direct = 0.914 * Math.max(0, lightCosine + 0.14) * visibility * (0.55 + 0.45 * openness)
    const ambient = (0.42 - 0.095 * translucency) * openness * (0.72 + 0.28 * normalZ)
    const falloff = 1.07 - 0.07 * ((index % FIELD_WIDTH) / FIELD_WIDTH + index / SAMPLE_COUNT)
    const light = (direct + ambient) * (0.94 + 0.12 * translucency) * falloff
    // Lost light returns multiplied by the albedo, so shadows on food are saturated, not grey.
    const lostLight = Math.max(0, 1 - light)
    const bounce = lostLight * (0.3 + 0.14 * translucency) * (0.3 + 0.7 * openness)
    const warmth = lostLight * (0.06 + 0.11 * translucency)
    const specular =
      visibility * computeSpecular(Math.max(0, alignment), readChannel(field.glosses, index))

    const red = readChannel(field.reds, index) ** 2
    const green = readChannel(field.greens, index) ** 2
    const blue = readChannel(field.blues, index) ** 2
    const offset = index * RGB_CHANNEL_COUNT
    pixels[offset] = mapTone(red * (light + bounce * red) * 1.015 + specular)
    pixels[offset + 1] = mapTone(
      green * (light + bounce * green) * (1 - warmth * 0.5) + specular * 0.98,
    )
    pixels[offset + 2] = mapTone(
      blue * (light + bounce * blue) * (0.985 - warmth * 1.6) + specular * 0.92,
    )
  }
  return pixels
}
