import type { Reading } from '@steadyfork/core'
import { screen } from '@testing-library/react-native'
import { openTab, pressButton, pressControl, waitUntilGone } from '../support/actions'
import {
  buildGlucoseReading,
  buildHba1cReading,
  buildPlanEntry,
  buildRecipe,
} from '../support/builders'
import { renderApp } from '../support/renderApp'

async function openDiary(readings: Reading[], options: Parameters<typeof renderApp>[0] = {}) {
  await renderApp({ readings, ...options })
  await openTab('Diary')
}

describe('the diary', () => {
  it('offers to connect a meter when it is empty', async () => {
    await openDiary([])

    expect(await screen.findByRole('button', { name: 'Connect a meter' })).toBeOnTheScreen()
  })

  it('shows a New York reading at its original day and time', async () => {
    await openDiary([
      buildGlucoseReading({ takenAt: '2027-01-11T03:30:00.000Z', utcOffsetMinutes: -300 }),
    ])

    expect(await screen.findByRole('heading', { name: /^Sunday,? 10 January$/ })).toBeOnTheScreen()
    expect(screen.getByText('22:30')).toBeOnTheScreen()
  })

  it('filters by context', async () => {
    await openDiary([
      buildGlucoseReading({ valueMgdl: 101 }),
      buildGlucoseReading({ context: 'bedtime', note: 'Tired' }),
    ])
    await screen.findByText('Tired')

    await pressButton('Filter')
    await pressControl('radio', 'Fasting')

    await waitUntilGone('Tired')
    expect(screen.getByRole('button', { name: /^Fasting, 101/ })).toBeOnTheScreen()
  })

  it('shows the mean of each context on request', async () => {
    await openDiary([100, 110].map((valueMgdl) => buildGlucoseReading({ valueMgdl })))

    await pressButton('Mean by context')

    expect(await screen.findByText('105 mg/dL')).toBeOnTheScreen()
  })

  it('summarises the chart for screen readers', async () => {
    await openDiary([69, 70, 180].map((valueMgdl) => buildGlucoseReading({ valueMgdl })))

    expect(
      await screen.findByRole('img', { name: /mean of 106\smg\/dL\. 1 low, 2 in range, 0 high/ }),
    ).toBeOnTheScreen()
  })

  it('charts older readings in a longer period', async () => {
    await openDiary([buildGlucoseReading({ takenAt: '2027-01-06T23:59:00.000Z' })])
    await screen.findByText('No glucose readings in the last 7 days')

    await pressControl('radio', '30 days')

    expect(await screen.findByRole('img', { name: /last 30 days\. One reading/ })).toBeOnTheScreen()
  })

  it('leads with the HbA1c unit of the profile', async () => {
    await openDiary([buildHba1cReading()], { profile: { hba1cUnit: 'mmol_mol' } })

    expect(await screen.findByText('HbA1c 55 mmol/mol')).toBeOnTheScreen()
  })

  it('opens the HbA1c history from the latest result', async () => {
    await openDiary([
      buildHba1cReading(),
      buildHba1cReading({ valuePercent: 8, takenAt: '2026-10-01T09:00:00.000Z' }),
    ])

    await pressButton(/^HbA1c 7\.2/)

    expect(await screen.findByRole('button', { name: /^1 Oct 2026, 8\.0/ })).toBeOnTheScreen()
  })

  it('shows a linked meal that is no longer planned', async () => {
    await openDiary([
      buildGlucoseReading({ meal: { recipeId: 'soup', title: 'Lentil soup', carbsG: 43 } }),
    ])

    expect(await screen.findByText('Lentil soup · 43 g carbs')).toBeOnTheScreen()
  })
})

describe('the last reading on Home', () => {
  it('asks for a first reading', async () => {
    await renderApp()

    expect(await screen.findByText('No reading yet – add one')).toBeOnTheScreen()
  })

  it('has a date when it is not from today', async () => {
    await renderApp({ readings: [buildGlucoseReading({ takenAt: '2027-01-09T18:05:00.000Z' })] })

    expect(await screen.findByText('9 Jan · 18:05 · Fasting')).toBeOnTheScreen()
  })
})

describe('a recipe', () => {
  it('summarises the readings after it', async () => {
    const meal = { recipeId: 'soup', title: 'Lentil soup', carbsG: 43 }
    await renderApp({
      recipes: [buildRecipe({ id: 'soup' })],
      planEntries: [buildPlanEntry({ recipeId: 'soup' })],
      readings: [140, 160].map((valueMgdl) => buildGlucoseReading({ valueMgdl, meal })),
    })

    await pressButton(/Lentil soup/)

    expect(await screen.findByText('2 readings, with a mean of 150 mg/dL')).toBeOnTheScreen()
  })
})
