/** Accepts digits with one decimal comma or point, and outer spaces. Returns null otherwise. */
export function parseDecimal(text: string): number | null {
  const trimmedText = text.trim()
  return /^(\d+|\d*[.,]\d+)$/.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : null
}

export function roundToDecimals(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount
  return Math.round(value * factor) / factor
}
