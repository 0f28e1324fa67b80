import { stat } from 'node:fs/promises'
import type pg from 'pg'
import { runTransaction } from '../../database/pool.js'
import { parseHeader } from './columns.js'
import { findCsvLayout, readCsvBatches, type CsvRecord } from './csvFile.js'
import { InvalidRowError } from './parseCells.js'
import { parseProductRow } from './parseRow.js'
import {
  deleteStagedDuplicates,
  mergeStagedProducts,
  stageProducts,
  type ProductRow,
} from './stagingRepository.js'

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

interface ImportSummary {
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

  function parseRecord({ lineNumber, cells }: CsvRecord): ProductRow | null {
    try {
      return { lineNumber, product: parseProductRow(cells, header) }
    } catch (error) {
      if (!(error instanceof InvalidRowError)) throw error
      skipRow({ lineNumber, reason: error.message })
      return null
    }
  }

  async function* readValidBatches(): AsyncGenerator<ProductRow[]> {
    for await (const { records, bytesRead } of readCsvBatches(filePath, layout)) {
      rowCount += records.length
      yield records.map(parseRecord).filter((row) => row !== null)
      listener.onProgress?.({ rowCount, readPercent: (100 * bytesRead) / fileSizeBytes })
    }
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
