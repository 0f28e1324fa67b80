/** Removes the differences of case, accents and outer spaces. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/œ/g, 'oe')
    .replace(/’/g, "'")
    .trim()
}

/** Returns the folded words, each preceded by a space so that `includes` matches word starts. */
export function buildSearchText(text: string): string {
  return ` ${foldText(text).replace(/'/g, '')}`.replace(/[^\p{L}\p{N}]+/gu, ' ')
}

export interface Searchable {
  titleText: string
  fullText: string
}

/** Returns the entries that hold every word of `query`, title matches first. */
export function searchEntries<Entry extends Searchable>(entries: Entry[], query: string): Entry[] {
  if (query.trim() === '') return entries
  const terms = buildSearchText(query).match(/ \S+/g)
  if (!terms) return []

  const hasEveryTerm = (text: string) => terms.every((term) => text.includes(term))
  const titleMatches: Entry[] = []
  const otherMatches: Entry[] = []
  for (const entry of entries) {
    if (hasEveryTerm(entry.titleText)) titleMatches.push(entry)
    else if (hasEveryTerm(entry.fullText)) otherMatches.push(entry)
  }
  return titleMatches.concat(otherMatches)
}
