export type BarcodeFormat = 'typed' | 'ean8' | 'ean13' | 'upc_a' | 'upc_e'

export const FOOD_BARCODE_PATTERN = /^(\d{8}|\d{13})$/

const SEPARATOR_PATTERN = /[\s\u2010-\u2015-]/g

/** Restores the zeros that UPC-E omits. The sixth data digit encodes their position. */
function expandUpcEData(data: string): string {
  const modeDigit = data.charAt(5)
  if (modeDigit <= '2') return `${data.slice(0, 2)}${modeDigit}0000${data.slice(2, 5)}`
  if (modeDigit === '3') return `${data.slice(0, 3)}00000${data.slice(3, 5)}`
  if (modeDigit === '4') return `${data.slice(0, 4)}00000${data.slice(4, 5)}`
  return `${data.slice(0, 5)}0000${modeDigit}`
}

/** Returns the barcode as 8 or 13 digits, or null when it has no such form. */
export function normalizeBarcode(text: string, format: BarcodeFormat): string | null {
  const digits = text.replace(SEPARATOR_PATTERN, '')

  if (format === 'upc_e' && /^[01]\d{7}$/.test(digits)) {
    return `0${digits.charAt(0)}${expandUpcEData(digits.slice(1, 7))}${digits.charAt(7)}`
  }
  // iOS reports UPC-A as a 12-digit `ean13`. Twelve typed digits may instead lack one digit.
  if (format !== 'typed' && /^\d{12}$/.test(digits)) return `0${digits}`
  return FOOD_BARCODE_PATTERN.test(digits) ? digits : null
}
