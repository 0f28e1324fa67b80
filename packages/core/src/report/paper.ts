export type Paper = 'a4' | 'letter'

/** In points. */
export const PAPER_SIZES: Record<Paper, { width: number; height: number }> = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
}

/** The regions whose paper size in the Unicode CLDR is US Letter. */
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ')

export function choosePaper(regionCode: string | null): Paper {
  return regionCode && LETTER_REGION_CODES.includes(regionCode) ? 'letter' : 'a4'
}
