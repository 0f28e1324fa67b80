import { markup } from './markup'
import {
  getBodyHeightPx,
  RUNNING_HEADER_HEIGHT_PX,
  SUMMARY_HEIGHT_PX,
  TABLE_HEADING_HEIGHT_PX,
} from './pageLayout'
import { paginateRows } from './paginateRows'
import type { Paper } from './paper'
import { layOutReadingRows, type ReadingRow } from './readingRows'
import { renderReadingTable } from './renderReadingTable'
import { renderSummary } from './renderSummary'
import type { Report, ReportLocale } from './report'
import { renderStyleSheet, type ReportColors } from './styleSheet'

interface DocumentOptions {
  /** Empty for a report without a name. */
  name: string
  paper: Paper
  colors: ReportColors
}

/** Returns a self-contained document that is both the preview and the source of the PDF. */
export function buildReportHtml(
  report: Report,
  locale: ReportLocale,
  { name, paper, colors }: DocumentOptions,
): string {
  const tableBodyHeightPx = getBodyHeightPx(paper) - TABLE_HEADING_HEIGHT_PX
  const pages = paginateRows(layOutReadingRows(report, locale), {
    firstPagePx: tableBodyHeightPx - SUMMARY_HEIGHT_PX,
    otherPagesPx: tableBodyHeightPx - RUNNING_HEADER_HEIGHT_PX,
  })

  const title = name ? `${locale.labels.title} · ${name}` : locale.labels.title
  const runningHeader = markup`
    <header class="running-header"><b>${title}</b><span>${locale.describeRange(report.range)}</span></header>`
  const continuation = markup`<p class="continuation">${locale.labels.continued}</p>`
  const renderPage = (rows: ReadingRow[], index: number) => markup`
    <section class="page">
      <div class="page-body">
        ${index === 0 ? renderSummary(name, report, locale) : runningHeader}
        ${renderReadingTable(rows, report, locale)}
        ${rows.length === 0 && pages.length > 1 ? continuation : ''}
      </div>
      <footer>
        <p>${locale.medicalNotice}</p>
        <p class="page-number">${locale.describePage(index + 1, pages.length)}</p>
      </footer>
    </section>`

  return markup`<!DOCTYPE html>
    <html lang="${locale.localeTag}">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <meta name="format-detection" content="telephone=no">
        <title>${title}</title>
        ${renderStyleSheet(colors, paper)}
      </head>
      <body>${pages.map(renderPage)}</body>
    </html>`.html
}
