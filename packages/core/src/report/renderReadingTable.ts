import { classifyGlucose, type GlucoseStatus, type Reading } from '../glucose'
import { markup, type Markup } from './markup'
import type { ReadingRow, RowDetail } from './readingRows'
import { formatHba1cPair, isYearNeeded, type Report, type ReportLocale } from './report'

/** The chart's markers have the same shapes, which tell the statuses apart without colour. */
export const STATUS_SYMBOLS: Record<GlucoseStatus, string> = { low: '▼', in_range: '●', high: '▲' }

function renderValueCells(reading: Reading, report: Report, locale: ReportLocale): Markup {
  if (reading.type === 'hba1c') {
    const [value, otherValue] = formatHba1cPair(reading, report, locale)
    return markup`
      <td class="context"><b>${locale.labels.hba1c}</b></td>
      <td class="value"><b>${value}</b></td>
      <td class="flag">${otherValue}</td>
      <td class="source"></td>`
  }

  const status = classifyGlucose(reading.valueMgdl, report.settings)
  const label = locale.statuses[status]
  const flag =
    status === 'in_range'
      ? label
      : markup`<b class="${status}">${STATUS_SYMBOLS[status]} ${label}</b>`
  return markup`
    <td class="context">${locale.contexts[reading.context]}</td>
    <td class="value"><b>${locale.formatGlucose(reading.valueMgdl)}</b></td>
    <td class="flag">${flag}</td>
    <td class="source">${locale.sources[reading.source]}</td>`
}

function renderDetail({ label, paragraphs }: RowDetail): Markup {
  const renderParagraph = (lines: string[]) =>
    markup`<p>${lines.map((line) => markup`<span>${line}</span>`)}</p>`
  return markup`
    <tr class="detail">
      <td class="label" colspan="2">${label}</td>
      <td class="text" colspan="4">${paragraphs.map(renderParagraph)}</td>
    </tr>`
}

/** Renders one page's rows under their own headings, since iOS does not repeat a table's. */
export function renderReadingTable(
  rows: ReadingRow[],
  report: Report,
  locale: ReportLocale,
): Markup {
  const { labels } = locale
  const dateStyle = isYearNeeded(report.range) ? 'shortWithYear' : 'shortWithWeekday'
  const renderRow = ({ reading, date, details }: ReadingRow, index: number) => markup`
    <tr class="${date === rows[index - 1]?.date ? 'reading' : 'reading first-of-day'}">
      <td class="date">${locale.formatDate(date, dateStyle)}</td>
      <td class="time">${locale.formatTime(Date.parse(reading.takenAt), reading.utcOffsetMinutes)}</td>
      ${renderValueCells(reading, report, locale)}
    </tr>
    ${details.map(renderDetail)}`

  return markup`
    <table class="readings">
      <thead>
        <tr>
          <th class="date">${labels.date}</th>
          <th class="time">${labels.time}</th>
          <th class="context">${labels.context}</th>
          <th class="value">${locale.glucoseUnit}</th>
          <th class="flag">${labels.flag}</th>
          <th class="source">${labels.source}</th>
        </tr>
      </thead>
      <tbody>${rows.map(renderRow)}</tbody>
    </table>`
}
