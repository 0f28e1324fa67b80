import { buildGlucoseReading, buildHba1cReading } from '../support/builders'
import { buildReadingSeries, renderReportHtml, type ReportOptions } from '../support/reports'

/** Replaces tags with spaces. Entities stay escaped. */
function renderText(options: ReportOptions): string {
  return renderReportHtml(options)
    .replace(/<head>[^]*<\/head>|<[^>]+>/g, ' ')
    .replace(/\s+/g, ' ')
}

const buildReadings = (...values: number[]) =>
  values.map((valueMgdl) => buildGlucoseReading({ valueMgdl }))

describe('the report summary', () => {
  it('names the person, the range, the unit and the target', () => {
    expect(renderText({ readings: buildReadings(126), name: 'Test name' })).toContain(
      'Test name 16 October 2026 – 13 January 2027 (90 days) Unit mg/dL Target range 70–180 mg/dL',
    )
  })

  it('gives mean 106 and 67 % in range for 69, 70 and 180', () => {
    expect(renderText({ readings: buildReadings(69, 70, 180) })).toContain(
      'Mean glucose 106 mg/dL % of readings in range 67 %',
    )
  })

  it('gives the count, mean, minimum and maximum of a context', () => {
    const readings = [...buildReadings(90, 110), buildGlucoseReading({ context: 'bedtime' })]

    expect(renderText({ readings })).toContain('Fasting 2 100 90 110')
  })

  it('counts the readings below 54 and above 250 mg/dL', () => {
    expect(renderText({ readings: buildReadings(53, 54, 250, 251, 300) })).toContain(
      'Glucose &lt; 54 mg/dL 1 Glucose &gt; 250 mg/dL 2',
    )
  })

  it('gives recent HbA1c results in both units', () => {
    const recentHba1cReadings = [buildHba1cReading({ valuePercent: 7.2 })]

    expect(renderText({ readings: buildReadings(126), recentHba1cReadings })).toContain(
      'Recent HbA1c results 7.2 % (55 mmol/mol) 13 Jan 2027',
    )
  })

  it('gives no mean when the range holds only HbA1c', () => {
    expect(renderText({ readings: [buildHba1cReading()] })).toContain('Mean glucose – mg/dL')
  })

  it('draws the only high reading among 720', () => {
    const readings = [
      buildGlucoseReading({ valueMgdl: 250, takenAt: '2026-10-16T00:00:00.000Z' }),
      ...buildReadingSeries(719, { valueMgdl: 120 }),
    ]

    expect(renderReportHtml({ readings }).match(/<path class="high"/g)).toHaveLength(1)
  })
})

describe('the report table', () => {
  it('prints the date and time at which a reading was taken in New York', () => {
    const reading = buildGlucoseReading({
      takenAt: '2027-01-12T03:30:00.000Z',
      utcOffsetMinutes: -300,
    })

    expect(renderText({ readings: [reading] })).toContain('Mon 11 Jan 22:30 Fasting 126 In range')
  })

  it('adds the year in a range of more than a year', () => {
    const range = { startDate: '2025-06-01', endDate: '2027-01-13' }

    expect(renderText({ readings: buildReadings(126), range })).toMatch(/13 Jan 2027 0?7:30/)
  })

  it('flags a reading that displays as the upper target as in range', () => {
    const profile = { glucoseUnit: 'mmol', targetHigh: 140 } as const

    expect(renderText({ readings: buildReadings(141), profile })).toContain('7.8 In range')
  })

  it('has a row for an HbA1c result', () => {
    expect(renderText({ readings: [buildHba1cReading()] })).toContain('HbA1c 7.2 % 55 mmol/mol')
  })

  it('shows a linked meal also with notes off', () => {
    const meal = { recipeId: 'soup', title: 'Lentil soup', carbsG: 41.6 }

    expect(renderText({ readings: [buildGlucoseReading({ meal })] })).toContain(
      'Meal Lentil soup · 42 g carbohydrate',
    )
  })

  it('omits notes when they are off', () => {
    const readings = [buildGlucoseReading({ note: '<b>ate <5 g & walked' })]

    expect(renderReportHtml({ readings, includesNotes: false })).not.toContain('walked')
  })

  it('escapes the name, the meal and the note', () => {
    const text = '<img src=x>'
    const meal = { recipeId: null, title: text, carbsG: null }
    const readings = [buildGlucoseReading({ note: text, meal })]

    expect(renderReportHtml({ readings, name: text, includesNotes: true })).not.toContain('<img')
  })

  it('says where the readings start when the first does not fit below the summary', () => {
    const readings = [buildGlucoseReading({ note: '糖'.repeat(500) })]

    expect(renderText({ readings, includesNotes: true })).toContain('start on the next page')
  })

  it('uses French words and decimal commas', () => {
    const profile = { glucoseUnit: 'mmol' } as const

    expect(renderText({ readings: buildReadings(115), profile, localeTag: 'fr-FR' })).toContain(
      'À jeun 6,4 En cible',
    )
  })
})
