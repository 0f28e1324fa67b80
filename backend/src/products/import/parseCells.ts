import { BARCODE_PATTERN } from '../schemas.js'
import type { Column } from './columns.js'

const NUMBER_PATTERN = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i
const SCIENTIFIC_NOTATION_PATTERN = /^\d+([.,]\d+)?e\+?\d+$/i
// Pure fat has under 4,000 kJ per 100 g, so only these values can hold a thousands separator.
const AMBIGUOUS_KJ_PATTERN = /^[1-3][.,]\d{3}$/
const THOUSANDS_SPACE_PATTERN = /^(\d)\s(\d{3})\b/
const MAX_GRAMS = 100
const UPC_A_LENGTH = 12
const BARCODE_FIX = 'format the column as text and export it again from the source'

/** A value that invalidates its row, but not the file. */
export class InvalidRowError extends Error {}

function createCellError(column: Column, text: string, reason: string): InvalidRowError {
  return new InvalidRowError(`${column} ${JSON.stringify(text)} ${reason}`)
}

function describeInvalidBarcode(text: string): string {
  if (SCIENTIFIC_NOTATION_PATTERN.test(text)) {
    return `is in scientific notation, so a spreadsheet has dropped digits; ${BARCODE_FIX}`
  }
  if (/^\d+$/.test(text) && text.length < UPC_A_LENGTH) {
    return `has ${text.length} digits, so a spreadsheet may have stripped leading zeros; ${BARCODE_FIX}`
  }
  return 'must be 8, 12 or 13 digits'
}

export function parseBarcode(text: string): string {
  if (text === '') throw new InvalidRowError('barcode is empty')
  const barcode = text.length === UPC_A_LENGTH ? `0${text}` : text
  if (BARCODE_PATTERN.test(barcode)) return barcode
  throw createCellError('barcode', text, describeInvalidBarcode(text))
}

export function parseText(column: Column, text: string): string | null {
  if (text === '') return null
  if (text.includes('\uFFFD')) {
    throw createCellError(column, text, 'is not valid UTF-8; save the file as "CSV UTF-8"')
  }
  if (text.includes('\0')) throw createCellError(column, text, 'contains a NUL character')
  return text.replace(/\s*[\t\r\n]\s*/g, ' ')
}

export function parseEnum<Value extends string>(
  column: Column,
  text: string,
  values: readonly Value[],
): Value | null {
  if (text === '') return null
  const value = values.find((candidate) => candidate === text)
  if (!value) throw createCellError(column, text, `is not one of ${values.join(', ')}`)
  return value
}

function parseNumber(column: Column, text: string): number | null {
  if (text === '') return null
  const value = NUMBER_PATTERN.test(text) ? Number(text.replace(',', '.')) : NaN
  if (!Number.isFinite(value)) throw createCellError(column, text, 'is not a number')
  return value
}

function parseNonNegativeNumber(column: Column, text: string): number | null {
  const value = parseNumber(column, text)
  if (value !== null && value < 0) throw createCellError(column, text, 'is negative')
  return value
}

export function parseEnergy(column: 'energy_kj' | 'kcal', text: string): number | null {
  if (column === 'energy_kj' && AMBIGUOUS_KJ_PATTERN.test(text)) {
    throw createCellError(column, text, 'is ambiguous; remove the thousands separator or a decimal')
  }
  return parseNonNegativeNumber(column, text.replace(THOUSANDS_SPACE_PATTERN, '$1$2'))
}

export function parseGrams(column: Column, text: string): number | null {
  const grams = parseNonNegativeNumber(column, text)
  if (grams !== null && grams > MAX_GRAMS) {
    throw createCellError(column, text, `is over ${MAX_GRAMS} g`)
  }
  return grams
}

/** Clamps to 0–100, because estimates from an ingredient list can lie outside that range. */
export function parsePercent(column: Column, text: string): number | null {
  const percent = parseNumber(column, text.replace(/\s?%$/, ''))
  return percent === null ? null : Math.min(Math.max(percent, 0), 100)
}

export function parseFlag(column: Column, text: string): boolean {
  return parseEnum(column, text, ['0', '1']) === '1'
}
