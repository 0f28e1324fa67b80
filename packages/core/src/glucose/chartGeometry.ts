import { addDays, countDays, DAY_MS, type CalendarDate, type DateRange } from '../calendar'
import { classifyGlucose, type GlucoseSettings, type GlucoseStatus } from './classifyGlucose'
import { MGDL_PER_MMOL, type GlucoseUnit } from './glucoseUnit'
import type { GlucoseReading } from './reading'
import { getWallClockMs } from './readingTime'

/** Keeps the markers of the extreme values inside the plot. */
const VERTICAL_PADDING = 10
const MIN_VALUE_LABEL_SPACING = 16
const VALUE_TICK_STEPS_MGDL: Record<GlucoseUnit, number> = { mgdl: 50, mmol: 2 * MGDL_PER_MMOL }
/** The line is interrupted between readings that are further apart. */
const MAX_LINE_GAP_MS = 2 * DAY_MS

export interface ChartPoint {
  x: number
  y: number
  status: GlucoseStatus
  reading: GlucoseReading
}

interface ValueTick {
  valueMgdl: number
  y: number
  /** Differs from `y` when the band is too thin for the labels of both bounds. */
  labelY: number
  isTargetBound: boolean
}

/** Coordinates are relative to the top left corner of the plot area, which excludes axis labels. */
export interface ChartGeometry {
  /** One for each reading, from left to right. */
  points: ChartPoint[]
  /** SVG path data that joins the points. */
  linePath: string
  /** The target range. */
  band: { y: number; height: number }
  /** Both target bounds, then the round values that have room for a label, from the top. */
  valueTicks: ValueTick[]
  /** Evenly spaced dates, each positioned at its noon. */
  dateTicks: { x: number; date: CalendarDate }[]
}

export interface ChartOptions {
  range: DateRange
  settings: GlucoseSettings
  width: number
  height: number
  maxDateTickCount: number
}

type Scale = (value: number) => number

function buildLinePath(points: ChartPoint[], maxGapWidth: number): string {
  return points
    .map(({ x, y }, index) => {
      const previousPoint = points[index - 1]
      const command = previousPoint && x - previousPoint.x <= maxGapWidth ? 'L' : 'M'
      return `${command}${x.toFixed(1)} ${y.toFixed(1)}`
    })
    .join('')
}

/** Above the target range, the axis ends at a round value, so that no point lies beyond its labels. */
function getAxisMaxMgdl(valuesMgdl: number[], { glucoseUnit, targetHigh }: GlucoseSettings) {
  const stepMgdl = VALUE_TICK_STEPS_MGDL[glucoseUnit]
  const maxMgdl = valuesMgdl.reduce((max, value) => Math.max(max, value), targetHigh)
  return maxMgdl > targetHigh ? Math.ceil(maxMgdl / stepMgdl) * stepMgdl : targetHigh
}

function listValueTicks(
  { glucoseUnit, targetLow, targetHigh }: GlucoseSettings,
  { minMgdl, maxMgdl }: { minMgdl: number; maxMgdl: number },
  scaleY: Scale,
): ValueTick[] {
  const [lowY, highY] = [scaleY(targetLow), scaleY(targetHigh)]
  const labelShift = Math.max(0, MIN_VALUE_LABEL_SPACING - (lowY - highY)) / 2
  const ticks: ValueTick[] = [
    { valueMgdl: targetLow, y: lowY, labelY: lowY + labelShift, isTargetBound: true },
    { valueMgdl: targetHigh, y: highY, labelY: highY - labelShift, isTargetBound: true },
  ]

  const stepMgdl = VALUE_TICK_STEPS_MGDL[glucoseUnit]
  const topMgdl = Math.floor(maxMgdl / stepMgdl) * stepMgdl
  for (let valueMgdl = topMgdl; valueMgdl >= minMgdl; valueMgdl -= stepMgdl) {
    const y = scaleY(valueMgdl)
    const hasSpace = ticks.every(({ labelY }) => Math.abs(labelY - y) >= MIN_VALUE_LABEL_SPACING)
    if (hasSpace) ticks.push({ valueMgdl, y, labelY: y, isTargetBound: false })
  }
  return ticks
}

function listDateTicks(
  { range, maxDateTickCount }: ChartOptions,
  scaleX: Scale,
): ChartGeometry['dateTicks'] {
  const dayCount = countDays(range)
  const stepDayCount = Math.ceil(dayCount / Math.max(1, maxDateTickCount))
  const tickCount = Math.floor(dayCount / stepDayCount)
  // Centring the ticks leaves room for half a label at each edge.
  const firstIndex = Math.floor((dayCount - 1 - (tickCount - 1) * stepDayCount) / 2)
  return Array.from({ length: tickCount }, (_, index) => {
    const date = addDays(range.startDate, firstIndex + index * stepDayCount)
    return { date, x: scaleX(Date.parse(date) + DAY_MS / 2) }
  })
}

/** Positions `readings`, whose local dates must be in `options.range`, by their wall-clock time. */
export function computeChartGeometry(
  readings: GlucoseReading[],
  options: ChartOptions,
): ChartGeometry {
  const { range, settings, width, height } = options
  const startMs = Date.parse(range.startDate)
  const widthPerMs = width / (countDays(range) * DAY_MS)
  const values = readings.map((reading) => reading.valueMgdl)
  const minMgdl = values.reduce((min, value) => Math.min(min, value), settings.targetLow)
  const maxMgdl = getAxisMaxMgdl(values, settings)
  const heightPerMgdl = (height - 2 * VERTICAL_PADDING) / (maxMgdl - minMgdl)

  const scaleX: Scale = (wallClockMs) => (wallClockMs - startMs) * widthPerMs
  const scaleY: Scale = (valueMgdl) => VERTICAL_PADDING + (maxMgdl - valueMgdl) * heightPerMgdl

  const points = readings
    .map((reading) => ({
      x: scaleX(getWallClockMs(reading)),
      y: scaleY(reading.valueMgdl),
      status: classifyGlucose(reading.valueMgdl, settings),
      reading,
    }))
    .sort((a, b) => a.x - b.x)

  return {
    points,
    linePath: buildLinePath(points, MAX_LINE_GAP_MS * widthPerMs),
    band: {
      y: scaleY(settings.targetHigh),
      height: (settings.targetHigh - settings.targetLow) * heightPerMgdl,
    },
    valueTicks: listValueTicks(settings, { minMgdl, maxMgdl }, scaleY),
    dateTicks: listDateTicks(options, scaleX),
  }
}

export function findNearestPoint(
  points: ChartPoint[],
  { x, y }: { x: number; y: number },
): ChartPoint | undefined {
  const getDistance = (point: ChartPoint) => Math.hypot(point.x - x, point.y - y)
  return points.reduce<ChartPoint | undefined>(
    (nearest, point) => (nearest && getDistance(nearest) <= getDistance(point) ? nearest : point),
    undefined,
  )
}
