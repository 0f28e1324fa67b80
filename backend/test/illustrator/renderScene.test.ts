import sharp from 'sharp'
import { describe, expect, it } from 'vitest'
import { Random } from '../../tools/illustrator/math/Random.js'
import { renderScene } from '../../tools/illustrator/render/renderScene.js'
import { Canvas } from '../../tools/illustrator/scene/Canvas.js'
import { createWholeEgg } from '../../tools/illustrator/shapes/eggs.js'

const RENDER_TIMEOUT_MS = 120_000

function renderEgg(seed: string): Promise<Buffer> {
  const canvas = new Canvas(new Random(seed))
  canvas.place(createWholeEgg('fried', canvas.random))
  return renderScene(canvas.placements)
}

describe('renderScene', { timeout: RENDER_TIMEOUT_MS }, () => {
  it('encodes a 720 by 540 WebP image', async () => {
    const metadata = await sharp(await renderEgg('egg')).metadata()

    expect(metadata).toMatchObject({ format: 'webp', width: 720, height: 540 })
  })

  it('gives the same bytes for the same seed', async () => {
    expect(await renderEgg('egg')).toEqual(await renderEgg('egg'))
  })
})
