// These print the report's HTML without the app, to reach data that would be slow to type.
import { expect, test, type Page } from '@playwright/test'
import { PAPER_SIZES, type Paper } from '@steadyfork/core'
import { buildHba1cReading } from '../../apps/mobile/test/support/builders'
import {
  buildReadingSeries,
  renderReportHtml,
  type ReportOptions,
} from '../../apps/mobile/test/support/reports'
import { printPdf, type PrintedPdf } from '../support/printPdf'

const PAPERS: Paper[] = ['a4', 'letter']
const IOS_PIXELS_PER_POINT = 1.25
const MIN_MARGIN_PX = 24

const LONG_NOTES = [
  'A long walk, then a late dinner with friends. '.repeat(11).slice(0, 500),
  'W'.repeat(500),
  `${'W'.repeat(20)} `.repeat(23),
  '糖尿病'.repeat(166),
  '😀'.repeat(250),
  'a\n'.repeat(250),
  `${'糖'.repeat(29)}\n`.repeat(10),
]

const LONG_NOTE_REPORT: ReportOptions = {
  name: '糖'.repeat(60),
  includesNotes: true,
  recentHba1cReadings: [15, 14, 13, 12].map((valuePercent) => buildHba1cReading({ valuePercent })),
  readings: buildReadingSeries(60).map((reading, index) =>
    index < 10
      ? reading
      : {
          ...reading,
          note: LONG_NOTES[index % LONG_NOTES.length] ?? null,
          meal: { recipeId: null, title: 'W'.repeat(80), carbsG: 40 },
        },
  ),
}

function expectCompletePages({ pageTexts }: PrintedPdf): void {
  for (const [index, pageText] of pageTexts.entries()) {
    expect(pageText).toContain('Date Time Context mg/dL Flag Source')
    expect(pageText).toContain('Steadyfork is not a medical device.')
    expect(pageText).toContain(`Page ${index + 1} of ${pageTexts.length}`)
  }
}

/** Lays `html` out as iOS prints it, and returns the largest extent of any page. */
async function measurePages(page: Page, html: string, paper: Paper) {
  const sheetWidthPx = Math.floor(PAPER_SIZES[paper].width * IOS_PIXELS_PER_POINT)
  const sheetHeightPx = Math.floor(PAPER_SIZES[paper].height * IOS_PIXELS_PER_POINT)
  await page.setViewportSize({ width: sheetWidthPx, height: sheetHeightPx })
  await page.emulateMedia({ media: 'print' })
  await page.setContent(html)
  const extents = await page.locator('.page').evaluateAll((sections: HTMLElement[]) => ({
    heightPx: Math.max(...sections.map((section) => section.offsetHeight)),
    overflowPx: Math.max(...sections.map((section) => section.scrollWidth - section.clientWidth)),
  }))
  return { bottomMarginPx: sheetHeightPx - extents.heightPx, overflowPx: extents.overflowPx }
}

for (const paper of PAPERS) {
  test.describe(`the PDF on ${paper} paper`, () => {
    const printReport = (page: Page, options: ReportOptions) =>
      printPdf(page, renderReportHtml({ ...options, paper }))

    test('has that paper’s width', async ({ page }) => {
      const pdf = await printReport(page, { readings: buildReadingSeries(1) })

      expect(pdf.pageWidthPt).toBe(PAPER_SIZES[paper].width)
    })

    for (const readingCount of [1, 90, 720]) {
      test(`has ${readingCount} rows, on complete pages`, async ({ page }) => {
        const pdf = await printReport(page, { readings: buildReadingSeries(readingCount) })

        expect(pdf.rows).toHaveLength(readingCount)
        expectCompletePages(pdf)
      })
    }

    test('has no blank page after an exactly full one', async ({ page }) => {
      const { pageTexts } = await printReport(page, { readings: buildReadingSeries(20) })
      const fullPageRowCount = pageTexts[0]?.match(/Typed/g)?.length ?? 0

      const pdf = await printReport(page, { readings: buildReadingSeries(fullPageRowCount) })

      expect([pdf.pageTexts.length, pdf.rows.length]).toEqual([1, fullPageRowCount])
    })

    test('keeps rows with 500-character notes on complete pages', async ({ page }) => {
      const pdf = await printReport(page, LONG_NOTE_REPORT)

      expect(pdf.rows).toHaveLength(60)
      expectCompletePages(pdf)
    })

    for (const localeTag of ['en-US', 'fr-CA']) {
      test(`fits the smaller page area of iOS in ${localeTag}`, async ({ page }) => {
        const html = renderReportHtml({ ...LONG_NOTE_REPORT, paper, localeTag })

        const { bottomMarginPx, overflowPx } = await measurePages(page, html, paper)

        expect(bottomMarginPx).toBeGreaterThanOrEqual(MIN_MARGIN_PX)
        expect(overflowPx).toBe(0)
      })
    }
  })
}

for (const note of ['<b>ate <5 g & walked', `${'word '.repeat(99)}final`]) {
  test(`the PDF prints a note of ${note.length} characters exactly`, async ({ page }) => {
    const readings = buildReadingSeries(1, { note })

    const pdf = await printPdf(page, renderReportHtml({ readings, includesNotes: true }))

    expect(pdf.text).toContain(note)
  })
}

test('the preview needs no sideways scrolling at 320 dp', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 })

  await page.setContent(renderReportHtml({ ...LONG_NOTE_REPORT, localeTag: 'fr-FR' }))

  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320)
})
