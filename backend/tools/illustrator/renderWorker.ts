// A child process of renderImages.ts. It renders one job per message and replies with the result.
import { writeFile } from 'node:fs/promises'
import sharp from 'sharp'
import { describeError } from '../../src/content/ContentError.js'
import type { RecipeFile } from '../../src/content/recipeFile.js'
import { renderScene } from './render/renderScene.js'
import { composeScene } from './scene/composeScene.js'

export interface RenderJob {
  recipe: RecipeFile
  outputPath: string
}

export type RenderResult = { byteCount: number } | { errorMessage: string }

async function runJob({ recipe, outputPath }: RenderJob): Promise<RenderResult> {
  try {
    const image = await renderScene(composeScene(recipe))
    await writeFile(outputPath, image)
    return { byteCount: image.length }
  } catch (error) {
    return { errorMessage: describeError(error) }
  }
}

// The parent already runs one worker per core.
sharp.concurrency(1)
process.on('message', async (job: RenderJob) => process.send?.(await runJob(job)))
