import {
  computeChartGeometry,
  GLUCOSE_STATUSES,
  type ChartGeometry,
  type ChartPoint,
  type GlucoseReading,
} from '../glucose'
import { markup, type Markup } from './markup'
import { STATUS_SYMBOLS } from './renderReadingTable'
import { isYearNeeded, type Report, type ReportLocale } from './report'

/** Horizontal positions become percentages, so the chart narrows while its text keeps its size. */
const PLOT_WIDTH = 1000
const PLOT_HEIGHT_PX = 170
const DATE_AXIS_HEIGHT_PX = 20
const MAX_DATE_TICK_COUNT = 7

/** With more points, a line hides the markers, and the markers are drawn smaller. */
const MAX_SPARSE_POINT_COUNT = 120

const TRIANGLE_PATHS = { low: 'M0 4.5-4.2-3H4.2Z', high: 'M0-4.5 4.2 3H-4.2Z' }

const formatX = (x: number) => `${((x / PLOT_WIDTH) * 100).toFixed(2)}%`

function renderMarker({ x, y, status }: ChartPoint, radiusPx: number): Markup {
  return status === 'in_range'
    ? markup`<circle class="in_range" cx="${formatX(x)}" cy="${y.toFixed(1)}" r="${radiusPx}"/>`
    : markup`<svg x="${formatX(x)}" y="${y.toFixed(1)}"><path class="${status}" d="${TRIANGLE_PATHS[status]}"/></svg>`
}

function renderLine(linePath: string): Markup {
  return markup`
    <svg height="${PLOT_HEIGHT_PX}" viewBox="0 0 ${PLOT_WIDTH} ${PLOT_HEIGHT_PX}" preserveAspectRatio="none">
      <path class="line" d="${linePath}"/>
    </svg>`
}

function renderValueAxis({ valueTicks }: ChartGeometry, locale: ReportLocale): Markup[] {
  return valueTicks.map(
    ({ y, labelY, valueMgdl, isTargetBound }) => markup`
      <line x2="100%" y1="${y}" y2="${y}"/>
      <text x="-6" y="${labelY}" dy="4" text-anchor="end" font-weight="${isTargetBound ? 'bold' : 'normal'}">${locale.formatGlucose(valueMgdl)}</text>`,
  )
}

export function renderChart(
  readings: GlucoseReading[],
  { range, settings }: Report,
  locale: ReportLocale,
): Markup {
  const dateStyle = isYearNeeded(range) ? 'shortWithYear' : 'short'
  const geometry = computeChartGeometry(readings, {
    range,
    settings,
    width: PLOT_WIDTH,
    height: PLOT_HEIGHT_PX,
    maxDateTickCount: MAX_DATE_TICK_COUNT,
  })
  const { points, band } = geometry
  const isSparse = points.length <= MAX_SPARSE_POINT_COUNT
  const dateAxis = geometry.dateTicks.map(
    ({ x, date }) => markup`
      <g class="date-tick">
        <line x1="${formatX(x)}" x2="${formatX(x)}" y2="${PLOT_HEIGHT_PX + 4}"/>
        <text x="${formatX(x)}" y="${PLOT_HEIGHT_PX + 16}" text-anchor="middle">${locale.formatDate(date, dateStyle)}</text>
      </g>`,
  )
  const legend = GLUCOSE_STATUSES.map(
    (status) =>
      markup`<span><span class="${status}">${STATUS_SYMBOLS[status]}</span> ${locale.statuses[status]}</span>`,
  )

  return markup`
    <div class="chart-heading">
      <h2>${locale.labels.glucose} (${locale.glucoseUnit})</h2>
      <p class="legend">${legend}<span><span class="swatch"></span> ${locale.labels.targetRange}</span></p>
    </div>
    <div class="chart">
      <svg role="img" aria-label="${locale.labels.chart}" width="100%" height="${PLOT_HEIGHT_PX + DATE_AXIS_HEIGHT_PX}">
        <rect class="band" y="${band.y}" width="100%" height="${band.height}"/>
        ${renderValueAxis(geometry, locale)}
        <g>${dateAxis}</g>
        ${isSparse ? renderLine(geometry.linePath) : ''}
        <g class="markers">${points.map((point) => renderMarker(point, isSparse ? 2.6 : 1.6))}</g>
      </svg>
    </div>`
}
