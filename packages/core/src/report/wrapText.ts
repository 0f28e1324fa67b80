/** Upper bounds of a character's width in Helvetica, Arial and Roboto. The first match applies. */
const WIDTH_CLASSES = [
  // Combining accents, the zero-width joiner and the emoji variation selector.
  { pattern: /[\u0300-\u036f]|\u200d|\ufe0f/, widthEm: 0 },
  { pattern: /[ \u00a0ijl.,:;!'’]/, widthEm: 0.29 },
  { pattern: /[frtI()/-]/, widthEm: 0.42 },
  { pattern: /[mwMW@%æÆ]/, widthEm: 1.02 },
  { pattern: /[a-z0-9à-ÿ]/, widthEm: 0.58 },
  { pattern: /[ -ß]/, widthEm: 0.8 },
]

/** Covers other scripts and emoji, which a fallback font draws. */
const FALLBACK_WIDTH_EM = 1.4

/** Matching the patterns for every character would dominate the time to build a report. */
const widthsEmByCharacter = new Map<string, number>()

function estimateCharacterWidthEm(character: string): number {
  let widthEm = widthsEmByCharacter.get(character)
  if (widthEm === undefined) {
    const widthClass = WIDTH_CLASSES.find(({ pattern }) => pattern.test(character))
    widthEm = widthClass?.widthEm ?? FALLBACK_WIDTH_EM
    widthsEmByCharacter.set(character, widthEm)
  }
  return widthEm
}

export function estimateWidthEm(text: string): number {
  let widthEm = 0
  for (const character of text) widthEm += estimateCharacterWidthEm(character)
  return widthEm
}

/**
 * Breaks `text`, which has no line breaks, into lines of at most `maxWidthEm`. A line keeps its
 * trailing space, so joining the lines gives `text` again.
 */
export function wrapText(text: string, maxWidthEm: number): string[] {
  const words = text.match(/[^ ]+ *| +/g) ?? []
  const segments = words.flatMap((word) =>
    estimateWidthEm(word) > maxWidthEm ? Array.from(word) : [word],
  )

  const lines: string[] = []
  let line = ''
  let lineWidthEm = 0
  for (const segment of segments) {
    const widthEm = estimateWidthEm(segment)
    if (lineWidthEm + widthEm > maxWidthEm) {
      lines.push(line)
      line = ''
      lineWidthEm = 0
    }
    line += segment
    lineWidthEm += widthEm
  }
  return line ? [...lines, line] : lines
}
