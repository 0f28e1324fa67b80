import { resolve } from 'node:path'
import { program } from 'commander'
import { describeError } from '../content/ContentError.js'
import { importProducts, type ImportListener } from '../products/import/importProducts.js'
import { runDatabaseCommand } from './runCommand.js'

const PROGRESS_INTERVAL_MS = 1000

function createConsoleListener(): ImportListener {
  let lastProgressTimeMs = -Infinity
  return {
    onSkippedRow: ({ lineNumber, reason }) => console.error(`Line ${lineNumber}: ${reason}`),
    onProgress({ rowCount, readPercent }) {
      if (performance.now() - lastProgressTimeMs < PROGRESS_INTERVAL_MS) return
      lastProgressTimeMs = performance.now()
      console.log(`Read ${rowCount} rows (${Math.floor(readPercent)} %)`)
    },
    onMergeStart: () => console.log('Read the whole file. Saving the products'),
  }
}

async function runImport(file: string): Promise<void> {
  // npm runs scripts in the package directory, and passes the caller's directory as INIT_CWD.
  const filePath = resolve(process.env.INIT_CWD ?? '', file)

  await runDatabaseCommand(async (pool) => {
    const { insertedCount, updatedCount, unchangedCount, skippedCount } = await importProducts(
      pool,
      filePath,
      createConsoleListener(),
    ).catch((cause) => {
      throw new Error(`Nothing was imported. ${describeError(cause)}`, { cause })
    })
    console.log(
      `${insertedCount} new, ${updatedCount} updated, ${unchangedCount} unchanged, ${skippedCount} skipped`,
    )
  })
}

await program
  .name('import:products')
  .description('Adds or updates products. docs/product-import.md describes the file.')
  .argument('<file>', "the partner's CSV file")
  .action(runImport)
  .parseAsync()
