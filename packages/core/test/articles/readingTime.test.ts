import { estimateReadingMinutes } from '../../src'

describe('estimateReadingMinutes', () => {
  it.each([
    [0, 1],
    [180, 1],
    [181, 2],
    [600, 4],
  ])('converts %i words to %i min', (wordCount, expectedMinutes) => {
    expect(estimateReadingMinutes('word '.repeat(wordCount))).toBe(expectedMinutes)
  })

  it('does not count Markdown markers or punctuation', () => {
    expect(estimateReadingMinutes('- été ?\n'.repeat(180))).toBe(1)
  })
})
