import { confirmDeletion, openSettingsRow, pickFile, saveBackup } from '../support/backups'
import { expect, test } from '../support/test'

test.beforeEach(async ({ app }) => {
  await app.startAsNewUser()
  await app.loadSampleData()
})

test('backup, deletion and restore give back the same records', async ({ app }) => {
  await openSettingsRow(app, /^Delete local data/)
  const backupText = await saveBackup(app, 'Save a backup first')
  await confirmDeletion(app, 'Delete my data')

  await pickFile(app, 'Restore a backup', backupText)
  await app.pressButton('Restore')

  await expect(app.getByText(/carbs planned/)).toBeVisible()
  await openSettingsRow(app, /^Backup/)
  expect(JSON.parse(await saveBackup(app, 'Save a backup'))).toEqual(JSON.parse(backupText))
})

test('restoring a backup of the current records adds nothing', async ({ app }) => {
  await openSettingsRow(app, /^Backup/)

  await pickFile(app, 'Choose a file', await saveBackup(app, 'Save a backup'))
  await app.pressButton('Restore')

  await expect(app.getByText('This backup had nothing new to add')).toBeVisible()
})

test('deleting local data leads to onboarding and an empty Home', async ({ app }) => {
  await openSettingsRow(app, /^Delete local data/)

  await confirmDeletion(app, 'Delete my data')
  await app.pressButton('Set up as new')
  await app.completeOnboarding()

  await expect(app.getByText('No meals planned')).toBeVisible()
  await expect(app.getByText(/^No reading yet/)).toBeVisible()
})

test('deleting the account removes it from the server and the phone', async ({ app }) => {
  await openSettingsRow(app, /^Delete account/)

  await confirmDeletion(app, 'Delete my account')
  await app.pressButton('Done')

  await app.signIn()
  // Only an address that is new to the server and has no local profile starts at this step.
  await expect(app.getByRole('textbox', 'First name (optional)')).toBeVisible()
})

test('deleting the account offline deletes nothing', async ({ app }) => {
  await openSettingsRow(app, /^Delete account/)
  await app.goOffline()

  await confirmDeletion(app, 'Delete my account')

  await expect(app.getByText(/^Needs connection.*Nothing was deleted/)).toBeVisible()
  await app.page.reload()
  await expect(app.getByText(/carbs planned/)).toBeVisible()
})
