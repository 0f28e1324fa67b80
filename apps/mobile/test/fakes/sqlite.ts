import initSqlJs from 'sql.js'
import type { SqliteConnection, SqlValue } from '../../src/native/adapters'
import { prepareDatabase, type Database } from '../../src/storage/database'
import { ACCOUNT_MIGRATIONS } from '../../src/storage/migrations'

/** Real SQLite in memory. Closing keeps the data, as closing a file does. */
export async function openMemoryConnection(): Promise<SqliteConnection> {
  const sqlite = new (await initSqlJs()).Database()
  return {
    execAsync: async (sql) => void sqlite.exec(sql),
    runAsync: async (sql, parameters) => ({
      changes: sqlite.run(sql, parameters).getRowsModified(),
    }),
    async getAllAsync<Row>(sql: string, parameters: SqlValue[]) {
      const statement = sqlite.prepare(sql, parameters)
      const rows = []
      while (statement.step()) rows.push(statement.getAsObject())
      statement.free()
      return rows as Row[]
    },
    closeAsync: async () => undefined,
  }
}

export async function createTestDatabase(): Promise<Database> {
  return prepareDatabase(await openMemoryConnection(), ACCOUNT_MIGRATIONS)
}
