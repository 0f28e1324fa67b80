import { screen, waitFor } from '@testing-library/react-native'
import packageJson from '../../package.json'
import { findProfile } from '../../src/storage/profileRepository'
import { failWrites, fillField, pickOption, pressButton, pressControl } from '../support/actions'
import { EMAIL, renderApp } from '../support/renderApp'

async function openSettingsRow(name: RegExp, options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options)
  await pressButton('Settings')
  await pressButton(name)
  return app
}

describe('the preferences', () => {
  it('saves a profile change', async () => {
    const { database } = await openSettingsRow(/^Profile/)
    await pressControl('checkbox', 'Lactose')

    await pressButton('Save')

    await screen.findByText('Settings saved')
    expect(await findProfile(database)).toMatchObject({ intolerances: ['lactose'] })
  })

  it('asks before discarding a change', async () => {
    await openSettingsRow(/^Profile/)
    await fillField('First name (optional)', 'New name')
    // The form becomes dirty only after its asynchronous validation.
    await screen.findByRole('button', { name: 'Save', disabled: false })

    await pressButton('Back')

    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen()
  })

  it('keeps the input when the save fails', async () => {
    const { database } = await openSettingsRow(/^Profile/)
    await fillField('First name (optional)', 'New name')
    await failWrites(database)

    await pressButton('Save')

    await screen.findByText(/couldn’t be saved/)
    expect(screen.getByDisplayValue('New name')).toBeOnTheScreen()
  })

  it('keeps the stored targets when the glucose unit changes', async () => {
    const { database } = await openSettingsRow(/^Units/, { profile: { targetHigh: 141 } })
    await pickOption('Glucose unit', 1)

    await pressButton('Save')

    await screen.findByText('3.9–7.8 mmol/L')
    expect(await findProfile(database)).toMatchObject({ targetLow: 70, targetHigh: 141 })
  })

  it('saves the HbA1c unit', async () => {
    const { database } = await openSettingsRow(/^Units/)
    await pickOption('HbA1c unit', 1)

    await pressButton('Save')

    await screen.findByText('Settings saved')
    expect(await findProfile(database)).toMatchObject({ hba1cUnit: 'mmol_mol' })
  })

  it('disables Save while the targets are in the wrong order', async () => {
    await openSettingsRow(/^Units/)

    await fillField('Lower target', '200')

    await screen.findByText('The upper target must be above the lower one')
    await waitFor(() => expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled())
  })
})

describe('the settings list', () => {
  it('applies a language at once', async () => {
    await openSettingsRow(/^Language/)

    await pressControl('radio', 'Français')

    expect(await screen.findByRole('heading', { name: 'Réglages' })).toBeOnTheScreen()
  })

  it('applies an appearance to native dialogs', async () => {
    const { adapters } = await openSettingsRow(/^Appearance/)

    await pressControl('radio', 'Dark')

    await waitFor(() => expect(adapters.system.setAppearance).toHaveBeenLastCalledWith('dark'))
  })

  it('shows the package version in About', async () => {
    await openSettingsRow(/^About/)

    expect(await screen.findByText(`Version ${packageJson.version}`)).toBeOnTheScreen()
  })
})

describe('the support form', () => {
  it('sends only the message and the reply address', async () => {
    const handleRequest = jest.fn(() => ({ status: 204 }))
    await openSettingsRow(/^Contact support/, { routes: { 'POST /support': handleRequest } })
    await fillField('Your message', ' Hello ')

    await pressButton('Send message')

    await screen.findByText('Message sent')
    expect(handleRequest).toHaveBeenCalledWith(
      expect.objectContaining({ data: JSON.stringify({ message: 'Hello', email: EMAIL }) }),
    )
  })

  it('rejects a blank message', async () => {
    await openSettingsRow(/^Contact support/)
    await fillField('Your message', '  ')

    await pressButton('Send message')

    expect(await screen.findByText('Write your message first')).toBeOnTheScreen()
  })

  it('offers a pre-filled mail when the mail server rejects the message', async () => {
    const response = { status: 503, data: { code: 'mail_unavailable', message: 'SMTP timeout' } }
    const { adapters } = await openSettingsRow(/^Contact support/, {
      routes: { 'POST /support': () => response },
    })
    await fillField('Your message', 'Hello')
    await pressButton('Send message')

    await pressButton('Send by email instead')

    await waitFor(() =>
      expect(adapters.system.openMailDraft).toHaveBeenCalledWith({
        to: 'support@steadyfork.example',
        subject: 'Steadyfork support',
        body: 'Hello',
      }),
    )
  })
})
