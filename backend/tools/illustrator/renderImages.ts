// Renders the missing recipe illustrations to content/images.
import { fork } from 'node:child_process'
import { on } from 'node:events'
import { existsSync, mkdirSync } from 'node:fs'
import { availableParallelism } from 'node:os'
import { basename, join } from 'node:path'
import { InvalidArgumentError, program } from 'commander'
import { CONTENT_DIRECTORY } from '../../src/content/contentDirectory.js'
import { describeError } from '../../src/content/ContentError.js'
import { readIngredientTable } from '../../src/content/ingredientTable.js'
import { listRecipePaths, readRecipeFile } from '../../src/content/recipeFile.js'
import type { RenderJob, RenderResult } from './renderWorker.js'

interface Options {
  force?: boolean
  workers: number
  output: string
}

function parseWorkerCount(text: string): number {
  if (!/^[1-9]\d*$/.test(text)) throw new InvalidArgumentError('Expected a positive integer.')
  return Number(text)
}

function reportFailure(id: string, message: string): void {
  console.error(`FAIL ${id}: ${message}`)
  process.exitCode = 1
}

function listJobs(ids: string[], { force, output }: Options): RenderJob[] {
  const table = readIngredientTable(CONTENT_DIRECTORY)
  const paths =
    ids.length > 0
      ? ids.map((id) => join(CONTENT_DIRECTORY, 'recipes', `${id}.yaml`))
      : listRecipePaths(CONTENT_DIRECTORY)
  return paths.flatMap((path) => {
    const id = basename(path, '.yaml')
    const outputPath = join(output, `${id}.webp`)
    if (!force && existsSync(outputPath)) return []
    try {
      const recipe = readRecipeFile(path, table)
      return recipe.photo ? [] : [{ recipe, outputPath }]
    } catch (error) {
      reportFailure(id, describeError(error))
      return []
    }
  })
}

/** Takes jobs from the shared `queue` until it is empty. */
async function runWorker(
  queue: RenderJob[],
  onResult: (job: RenderJob, result: RenderResult) => void,
): Promise<void> {
  const worker = fork(new URL('renderWorker.ts', import.meta.url), { serialization: 'advanced' })
  const replies = on(worker, 'message', { close: ['exit'] })
  for (let job = queue.shift(); job; job = queue.shift()) {
    worker.send(job)
    const reply = await replies.next()
    if (reply.done) throw new Error(`the worker exited while rendering "${job.recipe.id}"`)
    onResult(job, reply.value[0])
  }
  worker.disconnect()
}

async function renderImages(ids: string[], options: Options): Promise<void> {
  mkdirSync(options.output, { recursive: true })
  const jobs = listJobs(ids, options)
  const queue = [...jobs]
  const startTimeMs = performance.now()
  let finishedCount = 0
  const reportResult = ({ recipe }: RenderJob, result: RenderResult) => {
    finishedCount++
    if ('errorMessage' in result) return reportFailure(recipe.id, result.errorMessage)
    console.log(
      `[${finishedCount}/${jobs.length}] ${recipe.id} ${Math.round(result.byteCount / 1000)} kB`,
    )
  }
  await Promise.all(
    Array.from({ length: Math.min(options.workers, jobs.length) }, () =>
      runWorker(queue, reportResult),
    ),
  )
  console.log(
    `Processed ${jobs.length} recipes in ${Math.round((performance.now() - startTimeMs) / 1000)} s`,
  )
}

await program
  .argument('[ids...]', 'recipe ids; the default is every recipe')
  .option('--force', 'replace existing images')
  .option('--workers <count>', 'parallel processes', parseWorkerCount, availableParallelism())
  .option('--output <directory>', 'output directory', join(CONTENT_DIRECTORY, 'images'))
  .action(renderImages)
  .parseAsync()
