import type { Queryable } from './database'
import { insertRows, selectRows, type Table } from './table'

export const LAST_BACKUP_TABLE: Table<{ createdAt: string }> = {
  name: 'lastBackup',
  columns: { createdAt: 'value' },
}

export async function findLastBackupTime(database: Queryable): Promise<string | null> {
  const [row] = await selectRows(database, LAST_BACKUP_TABLE)
  return row?.createdAt ?? null
}

export async function saveLastBackupTime(database: Queryable, createdAt: string): Promise<void> {
  await insertRows(database, LAST_BACKUP_TABLE, [{ createdAt }], 'overwrite')
}
