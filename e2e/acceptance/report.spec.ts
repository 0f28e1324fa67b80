import type { App } from '../support/App'
import { printPdf, type PrintedPdf } from '../support/printPdf'
import { expect, test } from '../support/test'

async function saveForm(app: App): Promise<void> {
  await app.pressButton('Save')
  await expect(app.getByRole('button', 'Save')).toBeHidden()
}

async function addReading(app: App, valueText: string, context: string): Promise<void> {
  await app.pressButton('Add reading')
  await app.fillField('Glucose value', valueText)
  await app.pickOption('Context', context)
  await saveForm(app)
}

/** Starts and ends on the diary. Shares the default period and prints what was shared. */
async function exportPdf(app: App): Promise<PrintedPdf & { fileName?: string }> {
  await app.pressButton('PDF')
  await app.pressButton('Preview PDF')
  await app.pressButton('Share PDF')
  await app.pressButton('Back')
  await expect(app.getByRole('button', 'Share PDF')).toBeHidden()
  await app.pressButton('Back')
  const sharedItem = await app.getLastSharedItem()
  return { ...(await printPdf(app.page, sharedItem?.content ?? '')), fileName: sharedItem?.name }
}

test('Acceptance check 10: the PDF of 30 days has the diary’s rows and the notice', async ({
  app,
}) => {
  await app.startAsNewUser()
  await app.loadSampleData()
  await app.openTab('Diary')
  await app.getByRole('radio', '30 days').click()
  const chartLabel = await app.getByRole('img', /last 30 days/).getAttribute('aria-label')
  const diaryGlucoseCount = Number(chartLabel?.match(/(\d+) readings/)?.[1])

  const { fileName, rows, pageTexts } = await exportPdf(app)

  expect(fileName).toBe('glucose-diary_2026-12-15_2027-01-13.pdf')
  expect(rows.filter((row) => !row.includes('HbA1c'))).toHaveLength(diaryGlucoseCount)
  expect(rows.filter((row) => row.includes('HbA1c'))).toHaveLength(1)
  for (const pageText of pageTexts) expect(pageText).toContain('not a medical device')
})

test('Acceptance check 12: an edited, then deleted reading leaves the list, the chart and the PDF', async ({
  app,
}) => {
  await app.startAsNewUser()
  await app.openTab('Diary')
  await addReading(app, '100', 'Fasting')
  await addReading(app, '150', 'Other')
  await app.pressButton(/^Other, 150/)
  await app.fillField('Glucose value', '222')
  await saveForm(app)
  expect((await exportPdf(app)).text).toContain('Other 222')

  await app.pressButton(/^Other, 222/)
  await app.pressButton('Delete')

  await expect(app.getByRole('img', /One reading of 100/)).toBeVisible()
  await expect(app.getByRole('button', /^Other, /)).toBeHidden()
  const pdf = await exportPdf(app)
  expect(pdf.rows).toEqual([expect.stringContaining('Fasting 100')])
  expect(pdf.text).not.toContain('222')
})

test('a reading that is linked to a planned meal shows that meal in the PDF', async ({ app }) => {
  await app.startAsNewUser()
  await app.openTab('Plan')
  await app.pressButton('Fill my week')
  await app.openTab('Diary')
  await app.pressButton('Add reading')
  await app.fillField('Glucose value', '152')
  await app.pickOption('Context', 'After meal')
  const breakfast = app.getByRole('radio', /Breakfast ·/)
  const [, title, carbsG] = (await breakfast.innerText()).match(/^(.+)\s+Breakfast · (\d+)/) ?? []
  await breakfast.click()
  await saveForm(app)

  const pdf = await exportPdf(app)

  expect(pdf.text).toContain(`After meal 152 In range Typed Meal ${title} · ${carbsG} g`)
})
