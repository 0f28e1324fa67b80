import type { Files } from '../native/files'
import type { Database } from '../storage/database'
import { deleteUserRecords } from '../storage/userRecordsRepository'

/** The records go last, so that a failure of either step leaves all of them. */
export async function deleteLocalData(database: Database, files: Files): Promise<void> {
  await files.deleteExportedFiles()
  await database.runTransaction(deleteUserRecords)
}
