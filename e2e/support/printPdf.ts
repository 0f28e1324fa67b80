import type { Page } from '@playwright/test'
import { extractText, getDocumentProxy } from 'unpdf'

export interface PrintedPdf {
  pageTexts: string[]
  /** The text of all pages, with each run of white space as one space. */
  text: string
  /** The table's lines that start with a date and a time, in British English. */
  rows: string[]
  pageWidthPt: number
}

const ROW_PATTERN = /^[A-Z][a-z]{2},? \d+ [A-Z][a-z]+ \d+:\d\d .+$/gm

/** Prints `html` to a real PDF in a new tab beside `page`, and reads that PDF's text. */
export async function printPdf(page: Page, html: string): Promise<PrintedPdf> {
  const tab = await page.context().newPage()
  await tab.setContent(html)
  const bytes = await tab.pdf({ preferCSSPageSize: true })
  await tab.close()

  const pdf = await getDocumentProxy(new Uint8Array(bytes))
  const { text: pageTexts } = await extractText(pdf)
  const firstPage = await pdf.getPage(1)
  return {
    pageTexts,
    text: pageTexts.join(' ').replace(/\s+/g, ' '),
    rows: pageTexts.flatMap((pageText) => pageText.match(ROW_PATTERN) ?? []),
    pageWidthPt: Math.round(firstPage.getViewport({ scale: 1 }).width),
  }
}
