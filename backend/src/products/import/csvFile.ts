import { createReadStream } from 'node:fs'
import { buffer } from 'node:stream/consumers'
import { CsvError, parse, type Options } from 'csv-parse'
import { parse as parseSync } from 'csv-parse/sync'
import { normalizeIdentifier } from './columns.js'

const DELIMITERS = [',', ';', '\t']
const HEADER_SEARCH_BYTES = 65_536
const LINE_BREAK_PATTERN = /\r\n|\r|\n/g

const PARSER_OPTIONS = {
  bom: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  // Bounds the memory that an unclosed quote can take.
  max_record_size: 1_000_000,
} satisfies Options

interface CsvLayout {
  delimiter: string
  headerLineNumber: number
  headerCells: string[]
}

interface CsvRecord {
  lineNumber: number
  cells: string[]
  /** The approximate position in the file, for progress reports. */
  byteOffset: number
}

function countLines(cells: string[]): number {
  return cells.reduce((count, cell) => count + (cell.match(LINE_BREAK_PATTERN)?.length ?? 0), 1)
}

function isHeader(cells: string[]): boolean {
  const names = cells.map(normalizeIdentifier).filter((name) => name !== '')
  return names.length > 1 && names.includes('barcode')
}

/** Finds the delimiter and the header, which is the first row with a barcode column. */
export async function findCsvLayout(filePath: string): Promise<CsvLayout> {
  const sample = await buffer(createReadStream(filePath, { end: HEADER_SEARCH_BYTES - 1 }))
  if (sample.length === 0) throw new Error('The file is empty')

  for (const delimiter of DELIMITERS) {
    // The sample can end inside a quoted value. readCsvRecords reports real syntax errors.
    const records = parseSync(sample, {
      ...PARSER_OPTIONS,
      delimiter,
      skip_records_with_error: true,
    })
    let lineNumber = 1
    for (const cells of records) {
      if (isHeader(cells)) return { delimiter, headerLineNumber: lineNumber, headerCells: cells }
      lineNumber += countLines(cells)
    }
  }
  throw new Error(
    'No header with a barcode column was found. Save the file as "CSV UTF-8", with commas, semicolons or tabs as the delimiter',
  )
}

function createUnclosedQuoteError(lineNumber: number, cause?: unknown): Error {
  return new Error(`A quote that opens at or after line ${lineNumber} is not closed`, { cause })
}

/** With relax_quotes, an unclosed quote yields one cell that keeps it and holds the next rows. */
function hasUnclosedQuote(cell: string): boolean {
  return cell.startsWith('"') && countLines([cell]) > 1
}

/** Streams the non-empty records below the header. */
export async function* readCsvRecords(
  filePath: string,
  { delimiter, headerLineNumber, headerCells }: CsvLayout,
): AsyncGenerator<CsvRecord> {
  const file = createReadStream(filePath)
  const parser = parse({ ...PARSER_OPTIONS, delimiter, from_line: headerLineNumber, from: 2 })
  file.on('error', (error) => parser.destroy(error))
  const records: AsyncIterable<string[]> = file.pipe(parser)

  // Counted here because the parser's `info` option copies its whole state for every record.
  let lineNumber = headerLineNumber + countLines(headerCells)
  try {
    for await (const cells of records) {
      if (cells.some(hasUnclosedQuote)) throw createUnclosedQuoteError(lineNumber)
      if (cells.some((cell) => cell.trim() !== '')) {
        yield { lineNumber, cells, byteOffset: file.bytesRead }
      }
      lineNumber += countLines(cells)
    }
  } catch (error) {
    // PARSER_OPTIONS relaxes every other syntax error.
    throw error instanceof CsvError ? createUnclosedQuoteError(lineNumber, error) : error
  } finally {
    file.destroy()
  }
}
