import { stat } from 'node:fs/promises'
import type pg from 'pg'
import { runTransaction } from '../../database/pool.js'
import { parseHeader } from './columns.js'
import { findCsvLayout, readCsvRecords } from './csvFile.js'
import { InvalidRowError } from './parseCells.js'
import { parseProductRow } from './parseRow.js'
import {
  deleteStagedDuplicates,
  mergeStagedProducts,
  stageProducts,
  type ProductRow,
} from './stagingRepository.js'

const BATCH_SIZE = 500

export interface SkippedRow {
  lineNumber: number
  reason: string
}

export interface ImportListener {
  onSkippedRow: (row: SkippedRow) => void
  /** `readPercent` is the share of the file that has been read. */
  onProgress?: (progress: { rowCount: number; readPercent: number }) => void
  onMergeStart?: () => void
}

export interface ImportSummary {
  insertedCount: number
  updatedCount: number
  unchangedCount: number
  skippedCount: number
}

/** Adds or updates the valid rows of a CSV file in one transaction. Other products are kept. */
export async function importProducts(
  pool: pg.Pool,
  filePath: string,
  listener: ImportListener,
): Promise<ImportSummary> {
  const { size: fileSizeBytes } = await stat(filePath)
  const layout = await findCsvLayout(filePath)
  const header = parseHeader(layout.headerCells)
  let rowCount = 0
  let skippedCount = 0

  function skipRow(row: SkippedRow): void {
    skippedCount += 1
    listener.onSkippedRow(row)
  }

  async function* readValidBatches(): AsyncGenerator<ProductRow[]> {
    let batch: ProductRow[] = []
    for await (const { lineNumber, cells, byteOffset } of readCsvRecords(filePath, layout)) {
      rowCount += 1
      try {
        batch.push({ lineNumber, product: parseProductRow(cells, header) })
      } catch (error) {
        if (!(error instanceof InvalidRowError)) throw error
        skipRow({ lineNumber, reason: error.message })
      }
      if (batch.length === BATCH_SIZE) {
        yield batch
        batch = []
        listener.onProgress?.({ rowCount, readPercent: (100 * byteOffset) / fileSizeBytes })
      }
    }
    if (batch.length > 0) yield batch
  }

  return runTransaction(pool, async (client) => {
    await stageProducts(client, readValidBatches())
    if (skippedCount === rowCount) throw new Error('The file has no valid product row')

    listener.onMergeStart?.()
    for (const { lineNumber, lastLineNumber, barcode } of await deleteStagedDuplicates(client)) {
      skipRow({
        lineNumber,
        reason: `barcode "${barcode}" is repeated; line ${lastLineNumber} is used`,
      })
    }
    const { insertedCount, updatedCount } = await mergeStagedProducts(client)
    const unchangedCount = rowCount - skippedCount - insertedCount - updatedCount
    return { insertedCount, updatedCount, unchangedCount, skippedCount }
  })
}
