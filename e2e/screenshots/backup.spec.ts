import { confirmDeletion, openSettingsRow, pickFile, saveBackup } from '../support/backups'
import { captureScreen } from '../support/captureScreen'
import { expect, test } from '../support/test'

test.beforeEach(async ({ app }) => {
  await app.startAsNewUser()
  await app.loadSampleData()
})

test('backup and restore', async ({ app }) => {
  await openSettingsRow(app, /^Backup/)
  await captureScreen(app, 'backup-none')

  const backupText = await saveBackup(app, 'Save a backup')
  await pickFile(app, 'Choose a file', backupText.slice(0, 200))
  await expect(app.getByText('That backup is damaged')).toBeVisible()
  await captureScreen(app, 'backup-damaged-file')

  await pickFile(app, 'Choose a file', backupText)
  await expect(app.getByText('In this backup')).toBeVisible()
  await captureScreen(app, 'backup-contents')
})

test('deleting local data', async ({ app }) => {
  await openSettingsRow(app, /^Delete local data/)
  await captureScreen(app, 'delete-local-data')

  await confirmDeletion(app, 'Delete my data')
  await expect(app.getByText('Do you have a backup?')).toBeVisible()
  await app.page.reload()
  await expect(app.getByText('Do you have a backup?')).toBeVisible()
  await captureScreen(app, 'restore-offer')

  await pickFile(app, 'Restore a backup', 'Shopping list')
  await expect(app.getByText('That isn’t a Steadyfork backup')).toBeVisible()
  await captureScreen(app, 'restore-offer-wrong-file')
})

test('deleting the account', async ({ app }) => {
  await openSettingsRow(app, /^Delete account/)
  await saveBackup(app, 'Save a backup first')
  await app.goOffline()
  await confirmDeletion(app, 'Delete my account')
  await expect(app.getByText(/^Needs connection/)).toBeVisible()
  await captureScreen(app, 'delete-account-offline')

  await app.goOnline()
  await confirmDeletion(app, 'Delete my account')
  await expect(app.getByText('Your account is deleted')).toBeVisible()
  await captureScreen(app, 'delete-account-done')
})
