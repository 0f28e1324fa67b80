import { listReferencedRecipeIds } from '@steadyfork/core'
import { getPhoneDate } from '../i18n/phoneTime'
import type { Files } from '../native/files'
import { insertUnlistedRecipes, listRecipesByIds } from '../storage/catalogueRepository'
import type { Database } from '../storage/database'
import { saveLastBackupTime } from '../storage/lastBackupRepository'
import { mergeUserRecords, readUserRecords } from '../storage/userRecordsRepository'
import { serializeBackup, type Backup } from './backupFile'

/** One transaction keeps a concurrent meter import from separating readings and MeterRecords. */
export function createBackup(database: Database, now: Date): Promise<Backup> {
  return database.runTransaction(async (transaction) => {
    const records = await readUserRecords(transaction)
    const recipes = await listRecipesByIds(transaction, listReferencedRecipeIds(records))
    return { createdAt: now.toISOString(), ...records, recipes }
  })
}

/** The share sheet does not report a cancellation, so the time is saved whenever it closes. */
export async function shareBackup(database: Database, files: Files, now: Date): Promise<void> {
  const backup = await createBackup(database, now)
  await files.shareTextFile({
    fileName: `steadyfork-backup-${getPhoneDate(now)}.json`,
    text: await serializeBackup(backup),
    mimeType: 'application/json',
  })
  await saveLastBackupTime(database, backup.createdAt)
}

/** Returns the number of added records. A restored profile belongs to `userId`. */
export function restoreBackup(database: Database, backup: Backup, userId: string): Promise<number> {
  return database.runTransaction(async (transaction) => {
    await insertUnlistedRecipes(transaction, backup.recipes)
    return mergeUserRecords(transaction, { ...backup, profile: { ...backup.profile, userId } })
  })
}
