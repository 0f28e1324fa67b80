import Papa from 'papaparse'
import { MINUTE_MS } from '../calendar'
import {
  classifyGlucose,
  convertToDisplayUnit,
  getHba1cValue,
  getReadingDate,
  getWallClockMs,
  type GlucoseReading,
  type Hba1cUnit,
  type Reading,
} from '../glucose'
import type { Report, ReportLocale } from './report'

/** Excel reads a file as UTF-8 only when it starts with this. */
const BYTE_ORDER_MARK = '\ufeff'

/** Papa Parse's own pattern misses a formula that has a line break or leading spaces. */
const FORMULA_PATTERN = /^\s*[=+\-@]/

type Cell = string | number | null | undefined

interface Column {
  heading: string
  getCell: (reading: Reading) => Cell
}

const formatHoursAndMinutes = (epochMs: number) => new Date(epochMs).toISOString().slice(11, 16)

function formatUtcOffset({ utcOffsetMinutes }: Reading): string {
  const sign = utcOffsetMinutes < 0 ? '-' : '+'
  return `UTC${sign}${formatHoursAndMinutes(Math.abs(utcOffsetMinutes) * MINUTE_MS)}`
}

function createGlucoseColumn(heading: string, getCell: (reading: GlucoseReading) => Cell): Column {
  return { heading, getCell: (reading) => (reading.type === 'glucose' ? getCell(reading) : null) }
}

function createHba1cColumn(heading: string, unit: Hba1cUnit): Column {
  return {
    heading,
    getCell: (reading) => (reading.type === 'hba1c' ? getHba1cValue(reading, unit) : null),
  }
}

function listColumns({ settings, includesNotes }: Report, locale: ReportLocale): Column[] {
  const { labels } = locale
  const columns: Column[] = [
    { heading: labels.date, getCell: getReadingDate },
    { heading: labels.time, getCell: (reading) => formatHoursAndMinutes(getWallClockMs(reading)) },
    { heading: labels.timeZone, getCell: formatUtcOffset },
    createGlucoseColumn(labels.context, ({ context }) => locale.contexts[context]),
    createGlucoseColumn(`${labels.glucose} (${locale.glucoseUnit})`, ({ valueMgdl }) =>
      convertToDisplayUnit(valueMgdl, settings.glucoseUnit),
    ),
    createGlucoseColumn(
      labels.flag,
      ({ valueMgdl }) => locale.statuses[classifyGlucose(valueMgdl, settings)],
    ),
    createHba1cColumn(`${labels.hba1c} (%)`, 'percent'),
    createHba1cColumn(`${labels.hba1c} (mmol/mol)`, 'mmol_mol'),
    createGlucoseColumn(labels.source, ({ source }) => locale.sources[source]),
    createGlucoseColumn(labels.meal, ({ meal }) => meal?.title),
    createGlucoseColumn(labels.carbs, ({ meal }) => meal?.carbsG),
  ]
  const noteColumn: Column = { heading: labels.note, getCell: ({ note }) => note }
  return includesNotes ? [...columns, noteColumn] : columns
}

/** Where the decimal separator is a comma, spreadsheets expect semicolons between cells. */
export function buildReportCsv(report: Report, locale: ReportLocale): string {
  const { decimalSeparator } = locale
  const columns = listColumns(report, locale)
  const formatCell = (cell: Cell) =>
    typeof cell === 'number' ? String(cell).replace('.', decimalSeparator) : cell
  const rows = report.readings.map((reading) =>
    columns.map(({ getCell }) => formatCell(getCell(reading))),
  )

  const csv = Papa.unparse([columns.map(({ heading }) => heading), ...rows], {
    delimiter: decimalSeparator === ',' ? ';' : ',',
    escapeFormulae: FORMULA_PATTERN,
  })
  return BYTE_ORDER_MARK + csv
}
