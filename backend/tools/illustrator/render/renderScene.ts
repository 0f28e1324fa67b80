import sharp from 'sharp'
import { FIELD_HEIGHT, FIELD_WIDTH } from './HeightField.js'
import { lightField, RGB_CHANNEL_COUNT } from './lightField.js'
import type { Placement } from './Placement.js'
import { rasterizeScene } from './rasterizeScene.js'

const IMAGE_WIDTH = 720
const IMAGE_HEIGHT = 540
const WEBP_QUALITY = 70

/** Returns the bytes of a WebP file. */
export function renderScene(placements: readonly Placement[]): Promise<Buffer> {
  const pixels = lightField(rasterizeScene(placements))
  return sharp(pixels, {
    raw: { width: FIELD_WIDTH, height: FIELD_HEIGHT, channels: RGB_CHANNEL_COUNT },
  })
    .resize(IMAGE_WIDTH, IMAGE_HEIGHT)
    .webp({ quality: WEBP_QUALITY, smartSubsample: true })
    .toBuffer()
}
