import { screen } from '@testing-library/react-native'
import { findProfile } from '../../src/storage/profileRepository'
import { readUserRecords } from '../../src/storage/userRecordsRepository'
import { failWrites, pressButton, pressControl } from '../support/actions'
import { buildBackupFile, buildImportedRecords, buildPickedFile } from '../support/backups'
import { buildGlucoseReading } from '../support/builders'
import { renderApp } from '../support/renderApp'

async function openSettingsRow(name: RegExp, options: Parameters<typeof renderApp>[0] = {}) {
  const { adapters, database } = await renderApp(options)
  await pressButton('Settings')
  await pressButton(name)
  return { files: jest.mocked(adapters.files), database }
}

async function openRestoreOffer() {
  const { adapters } = await renderApp({ profile: null, isNewAccount: false })
  return { files: jest.mocked(adapters.files) }
}

async function confirmAccountDeletion() {
  await pressControl('checkbox', 'I understand this can’t be undone')
  await pressButton('Delete my account')
}

describe('the backup screen', () => {
  it('shows the date of the backup after sharing it', async () => {
    await openSettingsRow(/^Backup/)

    await pressButton('Save a backup')

    expect(await screen.findByText('Today')).toBeOnTheScreen()
  })

  it('shows a failed backup', async () => {
    const { files } = await openSettingsRow(/^Backup/)
    files.shareTextFile.mockRejectedValue(new Error('Disk full'))

    await pressButton('Save a backup')

    expect(await screen.findByText(/^The backup couldn’t be made/)).toBeOnTheScreen()
  })

  it('shows what a file holds before restoring it', async () => {
    const { files, database } = await openSettingsRow(/^Backup/)
    files.pickFile.mockResolvedValue(await buildBackupFile(buildImportedRecords(37)))

    await pressButton('Choose a file')

    expect(await screen.findByText('37')).toBeOnTheScreen()
    expect((await readUserRecords(database)).readings).toEqual([])
  })

  it('shows a failed restore in the sheet', async () => {
    const { files, database } = await openSettingsRow(/^Backup/)
    files.pickFile.mockResolvedValue(await buildBackupFile())
    await failWrites(database)

    await pressButton('Choose a file')
    await pressButton('Restore')

    expect(await screen.findAllByText(/^That couldn’t be saved/)).not.toHaveLength(0)
    expect(screen.getByText('In this backup')).toBeOnTheScreen()
  })
})

describe('the restore offer', () => {
  it('leads to Home after a restore', async () => {
    const { files } = await openRestoreOffer()
    files.pickFile.mockResolvedValue(await buildBackupFile())

    await pressButton('Restore a backup')
    await pressButton('Restore')

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen()
  })

  it('leads to the first onboarding step without a backup', async () => {
    await openRestoreOffer()

    await pressButton('Set up as new')

    expect(await screen.findByLabelText('First name (optional)')).toBeOnTheScreen()
  })

  it('leads to Welcome after signing out', async () => {
    await openRestoreOffer()

    await pressButton('Sign out')

    expect(await screen.findByText('Sign in or sign up')).toBeOnTheScreen()
  })

  it.each([
    ['That isn’t a Steadyfork backup', buildPickedFile('%PDF-1.7')],
    ['That backup is damaged', buildPickedFile('{"format":"steadyfork-backup","vers')],
    [
      'That backup needs a newer app',
      buildPickedFile('{"format":"steadyfork-backup","version":2}'),
    ],
    ['That file is too large', { ...buildPickedFile(''), sizeBytes: 50_000_001 }],
    [
      'We couldn’t read that file',
      { sizeBytes: 1, readText: () => Promise.reject(new Error('Not UTF-8')) },
    ],
  ])('refuses a bad file with "%s"', async (message, file) => {
    const { files } = await openRestoreOffer()
    files.pickFile.mockResolvedValue(file)

    await pressButton('Restore a backup')

    expect(await screen.findByText(message)).toBeOnTheScreen()
  })
})

describe('deleting the account', () => {
  it('is disabled until the user acknowledges that it is final', async () => {
    await openSettingsRow(/^Delete account/)

    expect(await screen.findByRole('button', { name: 'Delete my account' })).toBeDisabled()
  })

  it('deletes nothing locally when the server fails', async () => {
    const { database } = await openSettingsRow(/^Delete account/, {
      readings: [buildGlucoseReading()],
      routes: { 'DELETE /account': () => ({ status: 500 }) },
    })

    await confirmAccountDeletion()

    expect(await screen.findByText(/Nothing was deleted from this phone/)).toBeOnTheScreen()
    expect((await readUserRecords(database)).readings).toHaveLength(1)
  })

  it('retries a failed local deletion without a second request', async () => {
    const handleRequest = jest.fn(() => ({ status: 204 }))
    const { files, database } = await openSettingsRow(/^Delete account/, {
      routes: { 'DELETE /account': handleRequest },
    })
    files.deleteExportedFiles.mockRejectedValueOnce(new Error('File is locked'))
    await confirmAccountDeletion()
    await screen.findByText(/^Your account is deleted, but/)

    await pressButton('Delete my account')

    await screen.findByText('Your account is deleted')
    expect(handleRequest).toHaveBeenCalledTimes(1)
    expect(await findProfile(database)).toBeNull()
  })
})
