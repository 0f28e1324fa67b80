const WORDS_PER_MINUTE = 180
const WORD_CHARACTER_PATTERN = /[\p{L}\p{N}]/u

/** Rounds up to whole minutes. Markdown markers and punctuation do not count as words. */
export function estimateReadingMinutes(markdown: string): number {
  const wordCount = markdown
    .split(/\s+/)
    .filter((token) => WORD_CHARACTER_PATTERN.test(token)).length
  return Math.max(1, Math.ceil(wordCount / WORDS_PER_MINUTE))
}
