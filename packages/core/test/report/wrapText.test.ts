import fc from 'fast-check'
import { estimateWidthEm, wrapText } from '../../src/report/wrapText'

const TEXT = fc.string({
  unit: fc.constantFrom(' ', 'i', 'a', 'W', 'é', '糖', '😀'),
  size: 'large',
})
const OPTIONS = { seed: 1 }

describe('wrapText', () => {
  it('keeps a short text on one line', () => {
    expect(wrapText('after a walk', 20)).toEqual(['after a walk'])
  })

  it('breaks between words', () => {
    expect(wrapText('after a long walk', 5)).toEqual(['after a ', 'long walk'])
  })

  it('breaks a word that is wider than a line', () => {
    expect(wrapText('WWWWW', 3.1)).toEqual(['WWW', 'WW'])
  })

  it('keeps a surrogate pair together', () => {
    expect(wrapText('😀😀', 2)).toEqual(['😀', '😀'])
  })

  it('keeps a combining accent with its letter', () => {
    expect(wrapText('e\u0301e\u0301', 0.6)).toEqual(['e\u0301', 'e\u0301'])
  })

  it('loses no character', () => {
    fc.assert(
      fc.property(TEXT, (text) => wrapText(text, 10).join('') === text),
      OPTIONS,
    )
  })

  it('returns no line wider than maxWidthEm', () => {
    fc.assert(
      fc.property(TEXT, (text) =>
        wrapText(text, 10).every((line) => estimateWidthEm(line) < 10.001),
      ),
      OPTIONS,
    )
  })
})
