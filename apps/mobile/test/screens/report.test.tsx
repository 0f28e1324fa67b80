import { MAX_PDF_READING_COUNT } from '@steadyfork/core'
import { screen, waitFor } from '@testing-library/react-native'
import type { Adapters } from '../../src/native/adapters'
import { fillField, openTab, pickDateOrTime, pressButton, pressControl } from '../support/actions'
import { buildGlucoseReading, TODAY } from '../support/builders'
import { renderApp } from '../support/renderApp'
import { buildReadingSeries } from '../support/reports'

const READING = buildGlucoseReading({ valueMgdl: 126, note: 'After a walk' })
const OLD_READING = buildGlucoseReading({ takenAt: '2026-11-01T08:00:00.000Z' })

async function openExport(options: Parameters<typeof renderApp>[0] = {}) {
  const { adapters } = await renderApp({ readings: [READING], ...options })
  await openTab('Diary')
  await pressButton('PDF')
  return jest.mocked<Adapters['files']>(adapters.files)
}

async function openPreview(): Promise<string> {
  await pressButton('Preview PDF')
  return (await screen.findByTestId('html-preview')).props.html
}

describe('the export form', () => {
  it('disables both exports for a period without readings', async () => {
    await openExport({ readings: [OLD_READING] })

    expect(await screen.findByText('No readings in this period')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Preview PDF' })).toBeDisabled()
    expect(screen.getByRole('button', { name: 'Export CSV' })).toBeDisabled()
  })

  it('counts the readings of the chosen preset', async () => {
    await openExport({ readings: [READING, OLD_READING] })

    await pressControl('radio', '90 days')

    expect(await screen.findByText('2 readings')).toBeOnTheScreen()
  })

  it('offers only the CSV for more readings than a PDF holds', async () => {
    const range = { startDate: '2026-12-15', endDate: '2027-01-04' }
    await openExport({ readings: buildReadingSeries(MAX_PDF_READING_COUNT + 1, {}, range) })

    expect(await screen.findByText('Too many readings for one PDF')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Preview PDF' })).toBeDisabled()
    expect(screen.getByRole('button', { name: 'Export CSV' })).toBeEnabled()
  })

  it('shares a CSV that is named after the custom range', async () => {
    const files = await openExport()
    await pressControl('radio', 'Custom')
    await pickDateOrTime('From', '2027-01-02T12:00')
    await screen.findByText(/^2 Jan 2027/)

    await pressButton('Export CSV')

    await waitFor(() =>
      expect(files.shareTextFile).toHaveBeenCalledWith({
        fileName: `glucose-diary_2027-01-02_${TODAY}.csv`,
        mimeType: 'text/csv',
        text: expect.stringContaining('Fasting,126'),
      }),
    )
  })

  it('keeps the inputs when sharing fails', async () => {
    const files = await openExport()
    files.sharePdf.mockRejectedValue(new Error('disk full'))
    await fillField('Name on the PDF (optional)', 'Test name')
    await openPreview()

    await pressButton('Share PDF')
    await screen.findByText(/couldn’t be shared/)
    await pressButton('Back')

    expect(await screen.findByDisplayValue('Test name')).toBeOnTheScreen()
  })
})

describe('the PDF preview', () => {
  it('leaves notes out by default', async () => {
    await openExport()

    expect(await openPreview()).not.toContain('After a walk')
  })

  it('includes notes when they are switched on', async () => {
    await openExport()

    await pressControl('switch', 'Include notes')

    expect(await openPreview()).toContain('After a walk')
  })

  it('shares the HTML that it shows, on the paper of the region', async () => {
    const readDeviceLocale = () => ({
      languageCodes: ['en'],
      regionCode: 'US',
      firstWeekday: 0,
      uses24HourClock: false,
    })
    const files = await openExport({ adapters: { readDeviceLocale } })
    const html = await openPreview()

    await pressButton('Share PDF')

    await waitFor(() =>
      expect(files.sharePdf).toHaveBeenCalledWith({
        fileName: `glucose-diary_2026-12-15_${TODAY}.pdf`,
        pageSize: { width: 612, height: 792 },
        html,
      }),
    )
  })

  it('shows the new mean after a reading is edited', async () => {
    await openExport({ readings: [READING, buildGlucoseReading({ valueMgdl: 100 })] })
    await openPreview()
    await pressButton('Back')
    await pressButton('Back')
    await pressButton(/^Fasting, 126/)
    await fillField('Glucose value', '200')
    await pressButton('Save')

    await pressButton('PDF')

    expect(await openPreview()).toContain('<p>Mean glucose</p><p class="figure">150</p>')
  })
})
