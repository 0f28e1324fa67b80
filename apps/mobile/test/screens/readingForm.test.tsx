import { READING_CONTEXTS, type GlucoseReading } from '@steadyfork/core'
import { fireEvent, screen } from '@testing-library/react-native'
import type { Database } from '../../src/storage/database'
import { listReadingPage } from '../../src/storage/readingRepository'
import {
  failWrites,
  fillField,
  openTab,
  pickDateOrTime,
  pickOption,
  pressButton,
  pressControl,
  waitUntilGone,
} from '../support/actions'
import { buildGlucoseReading, buildPlanEntry, buildRecipe } from '../support/builders'
import { renderApp } from '../support/renderApp'

type AppOptions = Parameters<typeof renderApp>[0]

async function openNewReading(options?: AppOptions) {
  const { database } = await renderApp(options)
  await pressButton('Add reading')
  return database
}

async function openStoredReading(overrides: Partial<GlucoseReading>, options?: AppOptions) {
  const { database } = await renderApp({ readings: [buildGlucoseReading(overrides)], ...options })
  await openTab('Diary')
  await pressButton(/^Fasting, /)
  return database
}

async function saveAndListReadings(database: Database) {
  await pressButton('Save')
  await waitUntilGone('Save')
  return listReadingPage(database, null, null)
}

describe('adding a reading', () => {
  it('opens the decimal keypad for mmol/L', async () => {
    await openNewReading({ profile: { glucoseUnit: 'mmol' } })

    expect(await screen.findByLabelText('Glucose value')).toHaveProp('inputMode', 'decimal')
  })

  it('saves once on a double tap', async () => {
    const database = await openNewReading()
    await fillField('Glucose value', '126')
    const saveButton = await screen.findByRole('button', { name: 'Save', disabled: false })

    fireEvent.press(saveButton)
    fireEvent.press(saveButton)

    await waitUntilGone('Save')
    expect(await listReadingPage(database, null, null)).toHaveLength(1)
  })

  it('refuses a time in the future', async () => {
    await openNewReading()
    await fillField('Glucose value', '126')

    await pickDateOrTime('Time', '2027-01-13T07:31')

    expect(await screen.findByText(/not in the future/)).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled()
  })

  it('keeps 31 March when it is added on 2 April', async () => {
    const database = await openNewReading({
      adapters: { getCurrentTime: () => new Date('2026-04-02T00:15') },
    })
    await fillField('Glucose value', '126')
    await pickDateOrTime('Date', '2026-03-31T12:00')
    await saveAndListReadings(database)

    await openTab('Diary')
    await screen.findByRole('heading', { name: /31 March$/ })
    await pressButton(/^Bedtime, /)

    expect(await screen.findByText(/^Tue,? 31 Mar$/)).toBeOnTheScreen()
  })

  it('keeps an HbA1c in mmol/mol as typed', async () => {
    const database = await openNewReading()
    await pressControl('radio', 'HbA1c')
    await fillField('HbA1c value', '59')

    await pressControl('radio', 'mmol/mol')

    expect(await saveAndListReadings(database)).toMatchObject([{ valueMmolMol: 59 }])
  })

  it('keeps an HbA1c of 59 mmol/mol that is then viewed in %', async () => {
    const database = await openNewReading({ profile: { hba1cUnit: 'mmol_mol' } })
    await pressControl('radio', 'HbA1c')
    await fillField('HbA1c value', '59')

    await pressControl('radio', '%')

    expect(await saveAndListReadings(database)).toMatchObject([{ valueMmolMol: 59 }])
  })

  it('keeps the input when the save fails', async () => {
    const database = await openNewReading()
    await fillField('Glucose value', '126')
    await failWrites(database)

    await pressButton('Save')

    expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen()
    expect(screen.getByLabelText('Glucose value')).toHaveDisplayValue('126')
  })

  it('asks before a changed form is left', async () => {
    await openNewReading()
    await fillField('Glucose value', '126')

    await pressButton('Back')

    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen()
  })
})

describe('editing a reading', () => {
  it('keeps 127 mg/dL when only the note changes in mmol/L', async () => {
    const database = await openStoredReading(
      { valueMgdl: 127 },
      { profile: { glucoseUnit: 'mmol' } },
    )

    await fillField('Add a note (optional)', 'Slept badly')

    expect(await saveAndListReadings(database)).toMatchObject([
      { valueMgdl: 127, note: 'Slept badly' },
    ])
  })

  it('keeps the offset of a reading from another zone when its time changes', async () => {
    const database = await openStoredReading({
      takenAt: '2027-01-11T03:30:00.000Z',
      utcOffsetMinutes: -300,
    })

    await pickDateOrTime('Time', '2027-01-10T21:00')

    expect(await saveAndListReadings(database)).toMatchObject([
      { takenAt: '2027-01-11T02:00:00.000Z', utcOffsetMinutes: -300 },
    ])
  })

  it('links a meter reading to a meal planned on its day', async () => {
    const database = await openStoredReading(
      { source: 'meter', takenAt: '2027-01-10T20:00:00.000Z' },
      {
        recipes: [buildRecipe({ id: 'soup', carbsG: 43 })],
        planEntries: [buildPlanEntry({ date: '2027-01-10', recipeId: 'soup' })],
      },
    )

    await pickOption('Context', READING_CONTEXTS.indexOf('after_meal'))
    await pressControl('radio', /Lentil soup/)

    expect(await saveAndListReadings(database)).toMatchObject([
      { meal: { recipeId: 'soup', title: 'Lentil soup', carbsG: 43 } },
    ])
  })

  it('removes a deleted reading from the diary', async () => {
    await openStoredReading({})

    await pressButton('Delete')

    expect(await screen.findByRole('button', { name: 'Connect a meter' })).toBeOnTheScreen()
  })

  it('restores a deleted reading with Undo', async () => {
    await openStoredReading({ note: 'Slept badly' })
    await pressButton('Delete')
    await screen.findByRole('button', { name: 'Connect a meter' })

    await pressButton('Undo')

    expect(await screen.findByText('Slept badly')).toBeOnTheScreen()
  })
})
