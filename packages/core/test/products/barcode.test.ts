import fc from 'fast-check'
import { normalizeBarcode } from '../../src'

describe('normalizeBarcode', () => {
  it.each([
    ['3017620422003', 'ean13'],
    ['0036000291452', 'typed'],
    ['20012342', 'ean8'],
    ['04252614', 'typed'],
  ] as const)('keeps %s (%s)', (text, format) => {
    expect(normalizeBarcode(text, format)).toBe(text)
  })

  it.each(['upc_a', 'ean13'] as const)('pads 12 digits that the camera reports as %s', (format) => {
    expect(normalizeBarcode('036000291452', format)).toBe('0036000291452')
  })

  it.each([
    ['01234505', '0012000003455'],
    ['04252614', '0042100005264'],
    ['01234523', '0012200003453'],
    ['01234531', '0012300000451'],
    ['01234543', '0012340000053'],
    ['01234565', '0012345000065'],
  ])('expands UPC-E %s to %s', (text, expected) => {
    expect(normalizeBarcode(text, 'upc_e')).toBe(expected)
  })

  it('ignores typed spaces and hyphens', () => {
    expect(normalizeBarcode(' 3 017620-422003 ', 'typed')).toBe('3017620422003')
  })

  it.each(['', '1234567', '123456789', '036000291452', '12345678901234', '3017620a22003'])(
    'rejects typed "%s"',
    (text) => {
      expect(normalizeBarcode(text, 'typed')).toBeNull()
    },
  )

  it('returns null, 8 digits or 13 digits for any input', () => {
    const texts = fc.oneof(fc.string(), fc.stringMatching(/^[0-9 -]{6,16}$/))
    const formats = fc.constantFrom('typed', 'ean8', 'ean13', 'upc_a', 'upc_e')
    fc.assert(
      fc.property(texts, formats, (text, format) => {
        const barcode = normalizeBarcode(text, format)
        return barcode === null || /^(\d{8}|\d{13})$/.test(barcode)
      }),
      { seed: 1, numRuns: 2000 },
    )
  })
})
