import {
  computeChartGeometry,
  DAY_MS,
  findNearestPoint,
  MGDL_PER_MMOL,
  type ChartOptions,
  type GlucoseReading,
} from '../../src'
import { buildGlucoseReading, buildProfile } from '../support/builders'

const WEEK = { startDate: '2026-06-01', endDate: '2026-06-07' }
const NINETY_DAYS = { startDate: '2026-06-01', endDate: '2026-08-29' }

function computeGeometry(readings: GlucoseReading[], options: Partial<ChartOptions> = {}) {
  return computeChartGeometry(readings, {
    range: WEEK,
    settings: buildProfile(),
    width: 700,
    height: 200,
    maxDateTickCount: 7,
    ...options,
  })
}

const buildNoonReading = (day: number, valueMgdl = 126) =>
  buildGlucoseReading({ takenAt: `2026-06-0${day}T12:00:00.000Z`, valueMgdl })

describe('computeChartGeometry', () => {
  it('spaces readings on 1, 2 and 7 June with a second gap five times the first', () => {
    const { points } = computeGeometry([1, 2, 7].map((day) => buildNoonReading(day)))

    expect(points.map(({ x }) => Math.round(x))).toEqual([50, 150, 650])
  })

  it('keeps the only high reading among 720', () => {
    const readings = Array.from({ length: 720 }, (_, index) =>
      buildGlucoseReading({
        takenAt: new Date(Date.parse(NINETY_DAYS.startDate) + (index * DAY_MS) / 8).toISOString(),
        valueMgdl: index === 0 ? 250 : 120,
      }),
    )

    const { points } = computeGeometry(readings, { range: NINETY_DAYS })

    expect(points.filter(({ status }) => status === 'high')).toMatchObject([{ x: 0, y: 10 }])
  })

  it('positions a reading by the local time at which it was taken', () => {
    const reading = buildGlucoseReading({
      takenAt: '2026-06-08T02:30:00.000Z',
      utcOffsetMinutes: -240,
    })

    expect(computeGeometry([reading]).points[0]?.x).toBeCloseTo(600 + (100 * 22.5) / 24)
  })

  it('keeps the extreme values inside the plot', () => {
    const { points } = computeGeometry([buildNoonReading(1, 600), buildNoonReading(2, 20)])

    expect(points.map(({ y }) => Math.round(y))).toEqual([10, 190])
  })

  it('spans the band from the upper to the lower target', () => {
    const { band, points } = computeGeometry(
      [180, 70, 300].map((value, index) => buildNoonReading(index + 1, value)),
    )

    expect(points.slice(0, 2).map(({ y }) => y)).toEqual([
      band.y,
      expect.closeTo(band.y + band.height),
    ])
  })

  it('interrupts the line across days without readings', () => {
    const { linePath } = computeGeometry([1, 2, 7].map((day) => buildNoonReading(day)))

    expect(linePath.match(/[ML]/g)).toEqual(['M', 'L', 'M'])
  })

  it('labels the targets, and round values up to the highest reading', () => {
    const { valueTicks } = computeGeometry([buildNoonReading(1, 204)])

    expect(valueTicks.map(({ valueMgdl }) => valueMgdl)).toEqual([70, 180, 250, 200, 150, 100])
  })

  it('labels even values in mmol/L', () => {
    const settings = buildProfile({ glucoseUnit: 'mmol' })

    const { valueTicks } = computeGeometry([buildNoonReading(1, 204)], { settings })

    const roundTicks = valueTicks.filter(({ isTargetBound }) => !isTargetBound)
    expect(roundTicks.map(({ valueMgdl }) => valueMgdl / MGDL_PER_MMOL)).toEqual([12, 8, 6])
  })

  it('separates the labels of a thin band', () => {
    const settings = buildProfile({ targetLow: 90, targetHigh: 100 })

    const [lowTick, highTick] = computeGeometry([buildNoonReading(1, 600)], { settings }).valueTicks

    expect(lowTick?.labelY).toBeCloseTo((highTick?.labelY ?? 0) + 16)
  })

  it('centres at most maxDateTickCount date ticks', () => {
    const { dateTicks } = computeGeometry([], { maxDateTickCount: 4 })

    expect(dateTicks.map(({ date }) => date)).toEqual(['2026-06-02', '2026-06-04', '2026-06-06'])
  })
})

describe('findNearestPoint', () => {
  it('uses the value to choose between readings of the same time', () => {
    const { points } = computeGeometry([buildNoonReading(3, 80), buildNoonReading(3, 170)])

    expect(findNearestPoint(points, { x: 250, y: 0 })?.reading.valueMgdl).toBe(170)
  })
})
