// Papa Parse is used here because csv-parse, which reads the content files, is several times slower.
import { createReadStream } from 'node:fs'
import { Readable } from 'node:stream'
import { text as readText } from 'node:stream/consumers'
import Papa from 'papaparse'
import { normalizeIdentifier } from './columns.js'

const DELIMITERS = [',', ';', '\t']
const HEADER_SEARCH_BYTES = 65_536
// Without a limit, an unclosed quote would buffer the rest of the file as one record.
const MAX_RECORD_BYTES = 1_000_000

interface CsvLayout {
  delimiter: string
  newline: '\n' | '\r'
  headerLineNumber: number
  headerCells: string[]
}

export interface CsvRecord {
  lineNumber: number
  cells: string[]
}

interface ParsedChunk extends Papa.ParseResult<string[]> {
  bytesRead: number
}

function countLines(cells: string[], newline: string): number {
  return cells.reduce(
    (count, cell) => (cell.includes(newline) ? count + cell.split(newline).length - 1 : count),
    1,
  )
}

function isHeader(cells: string[]): boolean {
  const names = cells.map(normalizeIdentifier).filter((name) => name !== '')
  return names.length > 1 && names.includes('barcode')
}

/** Finds the delimiter and the header, which is the first row with a barcode column. */
export async function findCsvLayout(filePath: string): Promise<CsvLayout> {
  const sample = await readText(createReadStream(filePath, { end: HEADER_SEARCH_BYTES - 1 }))
  if (sample.trim() === '') throw new Error('The file is empty')

  for (const delimiter of DELIMITERS) {
    // Splitting at LF also reads CRLF and mixed files, because cells are trimmed.
    const newline = Papa.parse(sample, { delimiter }).meta.linebreak === '\r' ? '\r' : '\n'
    let lineNumber = 1
    for (const cells of Papa.parse<string[]>(sample, { delimiter, newline }).data) {
      if (isHeader(cells)) {
        return { delimiter, newline, headerLineNumber: lineNumber, headerCells: cells }
      }
      lineNumber += countLines(cells, newline)
    }
  }
  throw new Error(
    'No header with a barcode column was found. Save the file as "CSV UTF-8", with commas, semicolons or tabs as the delimiter',
  )
}

/** Adapts Papa Parse's callbacks to a stream with backpressure. */
function parseChunks(
  filePath: string,
  { delimiter, newline }: CsvLayout,
): AsyncIterable<ParsedChunk> {
  const file = createReadStream(filePath, 'utf8')
  const chunks = new Readable({ objectMode: true, highWaterMark: 1, read: () => file.resume() })
  chunks.on('close', () => file.destroy())
  Papa.parse<string[]>(file, {
    delimiter,
    newline,
    beforeFirstChunk: (text) => text.replace(Papa.BYTE_ORDER_MARK, ''),
    chunk(result) {
      if (!chunks.push({ ...result, bytesRead: file.bytesRead })) file.pause()
    },
    complete: () => chunks.push(null),
    error: (error) => chunks.destroy(error),
  })
  return chunks
}

function createQuoteError(lineNumber: number): Error {
  return new Error(`Line ${lineNumber}: a value opens with a quote but does not end with one`)
}

/** Streams the non-empty records below the header, in batches. */
export async function* readCsvBatches(
  filePath: string,
  layout: CsvLayout,
): AsyncGenerator<{ records: CsvRecord[]; bytesRead: number }> {
  let lineNumber = 1
  let bytesReadAtLastRecord = 0
  for await (const { data, errors, bytesRead } of parseChunks(filePath, layout)) {
    if (data.length > 0) bytesReadAtLastRecord = bytesRead
    if (bytesRead - bytesReadAtLastRecord > MAX_RECORD_BYTES) throw createQuoteError(lineNumber)

    const records: CsvRecord[] = []
    for (const [index, cells] of data.entries()) {
      // A quote error fails the file, since the value can have absorbed the rows that follow.
      if (errors.some((error) => error.row === index)) throw createQuoteError(lineNumber)
      const isEmpty = cells.every((cell) => cell.trim() === '')
      if (lineNumber > layout.headerLineNumber && !isEmpty) records.push({ lineNumber, cells })
      lineNumber += countLines(cells, layout.newline)
    }
    yield { records, bytesRead }
  }
}
