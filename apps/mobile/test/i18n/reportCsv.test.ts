import { buildGlucoseReading, buildHba1cReading } from '../support/builders'
import { renderReportCsv, type ReportOptions } from '../support/reports'

const renderLines = (options: ReportOptions) => renderReportCsv(options).split('\r\n')
const renderNoteRow = (note: string) =>
  renderLines({ readings: [buildGlucoseReading({ note })], includesNotes: true })[1]

const MMOL_OPTIONS: ReportOptions = {
  readings: [buildGlucoseReading({ valueMgdl: 115 })],
  profile: { glucoseUnit: 'mmol' },
}

describe('the CSV export', () => {
  it('starts with a byte order mark and the headings', () => {
    expect(renderLines(MMOL_OPTIONS)[0]).toBe(
      '\ufeffDate,Time,Time zone,Context,Glucose (mmol/L),Flag,HbA1c (%),HbA1c (mmol/mol),Source,Meal,Carbohydrate per serving (g)',
    )
  })

  it('separates with commas where decimals have a point', () => {
    expect(renderLines(MMOL_OPTIONS)[1]).toBe(
      '2027-01-13,07:30,UTC+00:00,Fasting,6.4,In range,,,Typed,,',
    )
  })

  it('separates with semicolons where decimals have a comma', () => {
    expect(renderLines({ ...MMOL_OPTIONS, localeTag: 'fr-FR' })[1]).toBe(
      '2027-01-13;07:30;UTC+00:00;À jeun;6,4;En cible;;;Saisie;;',
    )
  })

  it('follows the region’s decimal convention when the language is English', () => {
    expect(renderLines({ ...MMOL_OPTIONS, localeTag: 'en-DE' })[1]).toContain(';Fasting;6,4;')
  })

  it('writes the wall-clock time with its offset', () => {
    const readings = [
      buildGlucoseReading({ takenAt: '2027-01-12T02:00:00.000Z', utcOffsetMinutes: -210 }),
    ]

    expect(renderLines({ readings })[1]).toContain('2027-01-11,22:30,UTC-03:30,')
  })

  it('writes HbA1c in its own columns', () => {
    expect(renderLines({ readings: [buildHba1cReading()] })[1]).toContain(',,,,7.2,55,,,')
  })

  it('writes a linked meal and its carbohydrate', () => {
    const meal = { recipeId: 'soup', title: 'Lentil soup', carbsG: 41.6 }

    expect(renderLines({ readings: [buildGlucoseReading({ meal })] })[1]).toContain(
      ',Lentil soup,41.6',
    )
  })

  it('omits notes when they are off', () => {
    const readings = [buildGlucoseReading({ note: 'private' })]

    expect(renderReportCsv({ readings, includesNotes: false })).not.toContain('private')
  })

  it('quotes a note with a separator, a quote and a line break', () => {
    expect(renderNoteRow('tea, "cake"\nwalk')).toContain(',"tea, ""cake""\nwalk"')
  })

  it.each(['=1+1', '+2 units', '-5', '@home', ' =1+1', '=1+1\nsecond line'])(
    'keeps the note %j as text',
    (note) => {
      expect(renderNoteRow(note)).toContain(`,"'${note}"`)
    },
  )
})
