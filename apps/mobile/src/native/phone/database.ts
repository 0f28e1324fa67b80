import { openDatabaseAsync } from 'expo-sqlite'
import type { SqliteConnection } from '../adapters'

export function openDatabase(fileName: string): Promise<SqliteConnection> {
  return openDatabaseAsync(fileName)
}
