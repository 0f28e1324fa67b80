import type { SqliteConnection } from '@steadyfork/mobile/src/native/adapters'
import { openDatabaseAsync } from 'expo-sqlite'

let accountConnection: SqliteConnection | undefined

export async function openDatabase(fileName: string): Promise<SqliteConnection> {
  const connection = await openDatabaseAsync(fileName)
  if (fileName.startsWith('account-')) accountConnection = connection
  return connection
}

/** The connection of the account that signed in last. */
export function getAccountConnection(): SqliteConnection {
  if (!accountConnection) throw new Error('Sign in first')
  return accountConnection
}
