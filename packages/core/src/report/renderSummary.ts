import { countDays } from '../calendar'
import {
  classifyGlucose,
  computeContextStatistics,
  computeGlucoseStatistics,
  getReadingDate,
  GLUCOSE_STATUSES,
  isGlucoseReading,
  type GlucoseReading,
  type GlucoseSettings,
  type GlucoseStatistics,
  type GlucoseStatus,
} from '../glucose'
import { markup, type Markup } from './markup'
import { renderChart } from './renderChart'
import { STATUS_SYMBOLS } from './renderReadingTable'
import { formatHba1cPair, type Report, type ReportLocale } from './report'

/** The international consensus bounds of level 2 low and high glucose, in mg/dL. */
const LEVEL_2_BOUNDS = { targetLow: 54, targetHigh: 250 }

function describeBounds(
  { targetLow, targetHigh }: GlucoseSettings,
  { formatGlucose }: ReportLocale,
): Record<GlucoseStatus, string> {
  return {
    low: `< ${formatGlucose(targetLow)}`,
    in_range: `${formatGlucose(targetLow)}–${formatGlucose(targetHigh)}`,
    high: `> ${formatGlucose(targetHigh)}`,
  }
}

function renderHeader(name: string, report: Report, locale: ReportLocale): Markup {
  const { labels, glucoseUnit } = locale
  return markup`
    <header class="title">
      <div>
        <h1>${labels.title}</h1>
        ${name ? markup`<p class="name">${name}</p>` : ''}
        <p>${locale.describeRange(report.range)}</p>
      </div>
      <dl>
        <dt>${labels.unit}</dt>
        <dd>${glucoseUnit}</dd>
        <dt>${labels.targetRange}</dt>
        <dd>${describeBounds(report.settings, locale).in_range} ${glucoseUnit}</dd>
      </dl>
    </header>`
}

function renderFigure(label: string, value: string, caption: string): Markup {
  return markup`<div><p>${label}</p><p class="figure">${value}</p><p class="muted">${caption}</p></div>`
}

function renderKeyFigures(
  statistics: GlucoseStatistics | null,
  report: Report,
  locale: ReportLocale,
): Markup {
  const { labels, glucoseUnit } = locale
  const count = statistics?.count ?? 0
  const mean = statistics ? locale.formatGlucose(statistics.meanMgdl) : '–'
  const share = statistics ? locale.formatPercent(statistics.statusPercents.in_range) : '–'
  const [hba1c] = report.recentHba1cReadings
  const hba1cValue = hba1c ? locale.formatHba1c(hba1c, report.settings.hba1cUnit) : '–'
  const hba1cCaption = hba1c
    ? locale.formatDate(getReadingDate(hba1c), 'shortWithYear')
    : labels.notRecorded

  return markup`
    <div class="figures">
      ${renderFigure(labels.glucoseReadings, locale.formatNumber(count), locale.describeFrequency(count / countDays(report.range)))}
      ${renderFigure(labels.meanGlucose, mean, glucoseUnit)}
      ${renderFigure(labels.readingsInRange, share, `${describeBounds(report.settings, locale).in_range} ${glucoseUnit}`)}
      ${renderFigure(labels.latestHba1c, hba1cValue, hba1cCaption)}
    </div>`
}

function renderStatisticsTable(headings: string[], rows: (string | Markup)[][]): Markup {
  const renderRow = (cells: (string | Markup)[]) =>
    markup`<tr>${cells.map((cell) => markup`<td>${cell}</td>`)}</tr>`
  return markup`
    <table>
      <thead><tr>${headings.map((heading) => markup`<th>${heading}</th>`)}</tr></thead>
      <tbody>${rows.map(renderRow)}</tbody>
    </table>`
}

function renderContextTable(
  readings: GlucoseReading[],
  total: GlucoseStatistics,
  { settings }: Report,
  { labels, contexts, formatNumber, formatGlucose }: ReportLocale,
): Markup {
  const listValues = ({ count, meanMgdl, minMgdl, maxMgdl }: GlucoseStatistics) => [
    formatNumber(count),
    ...[meanMgdl, minMgdl, maxMgdl].map(formatGlucose),
  ]
  const contextRows = computeContextStatistics(readings, settings).map((statistics) => [
    contexts[statistics.context],
    ...listValues(statistics),
  ])
  const totalRow = [labels.allReadings, ...listValues(total)].map((cell) => markup`<b>${cell}</b>`)
  return renderStatisticsTable(
    [labels.context, labels.count, labels.mean, labels.minimum, labels.maximum],
    [...contextRows, totalRow],
  )
}

function renderStatusTable(
  readings: GlucoseReading[],
  { statusCounts, statusPercents }: GlucoseStatistics,
  { settings }: Report,
  locale: ReportLocale,
): Markup {
  const { labels } = locale
  const bounds = describeBounds(settings, locale)
  const statusRows = GLUCOSE_STATUSES.map((status) => [
    markup`<span class="${status}">${STATUS_SYMBOLS[status]}</span> ${locale.statuses[status]} <span class="muted">${bounds[status]}</span>`,
    locale.formatNumber(statusCounts[status]),
    markup`<b>${locale.formatPercent(statusPercents[status])}</b>`,
  ])

  const level2Settings = { ...settings, ...LEVEL_2_BOUNDS }
  const level2Statuses = readings.map(({ valueMgdl }) => classifyGlucose(valueMgdl, level2Settings))
  const level2Rows = (['low', 'high'] as const).map((status) => [
    `${labels.glucose} ${describeBounds(level2Settings, locale)[status]} ${locale.glucoseUnit}`,
    locale.formatNumber(level2Statuses.filter((candidate) => candidate === status).length),
    '',
  ])
  return renderStatisticsTable(
    [labels.flag, labels.count, labels.share],
    [...statusRows, ...level2Rows],
  )
}

function renderHba1cHistory(report: Report, locale: ReportLocale): Markup {
  const results = report.recentHba1cReadings.map((reading) => {
    const [value, otherValue] = formatHba1cPair(reading, report, locale)
    const date = locale.formatDate(getReadingDate(reading), 'shortWithYear')
    return markup`<div><p><b>${value}</b> (${otherValue})</p><p class="muted">${date}</p></div>`
  })
  return markup`<h2>${locale.labels.recentHba1c}</h2><div class="hba1c-results">${results}</div>`
}

export function renderSummary(name: string, report: Report, locale: ReportLocale): Markup {
  const readings = report.readings.filter(isGlucoseReading)
  const statistics = computeGlucoseStatistics(readings, report.settings)
  const glucoseSections = statistics
    ? markup`
      ${renderChart(readings, report, locale)}
      <div class="statistics">
        ${renderStatusTable(readings, statistics, report, locale)}
        ${renderContextTable(readings, statistics, report, locale)}
      </div>`
    : ''

  return markup`
    <div class="summary">
      ${renderHeader(name, report, locale)}
      ${renderKeyFigures(statistics, report, locale)}
      ${glucoseSections}
      ${report.recentHba1cReadings.length > 0 ? renderHba1cHistory(report, locale) : ''}
      <h2>${locale.labels.allReadings}</h2>
    </div>`
}
