import { expect } from '@playwright/test'
import type { App } from './App'

export async function openSettingsRow(app: App, name: RegExp): Promise<void> {
  await app.pressButton('Settings')
  await app.pressButton(name)
}

/** Presses the button that shares a backup, and returns the file's text. */
export async function saveBackup(app: App, buttonName: string): Promise<string> {
  await app.pressButton(buttonName)
  await expect
    .poll(() => app.getLastSharedItem())
    .toMatchObject({ name: 'steadyfork-backup-2027-01-13.json' })
  return (await app.getLastSharedItem())?.content ?? ''
}

export async function pickFile(app: App, buttonName: string, text: string): Promise<void> {
  const chooser = app.page.waitForEvent('filechooser')
  await app.pressButton(buttonName)
  await (
    await chooser
  ).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) })
}

export async function confirmDeletion(app: App, buttonName: string): Promise<void> {
  await app.getByRole('checkbox', 'I understand this can’t be undone').check()
  await app.pressButton(buttonName)
}
