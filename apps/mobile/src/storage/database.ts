import type { SqliteConnection, SqlValue } from '../native/adapters'

/** A database, or the handle of an open transaction. */
export interface Queryable {
  /** Returns the number of changed rows. */
  execute(sql: string, parameters?: SqlValue[]): Promise<number>
  query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>
}

export interface Database extends Queryable {
  /** `operation` must use only its handle: a statement on the database waits for the commit. */
  runTransaction<Result>(operation: (transaction: Queryable) => Promise<Result>): Promise<Result>
}

async function runInTransaction<Result>(
  connection: SqliteConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  await connection.execAsync('BEGIN IMMEDIATE')
  try {
    const result = await operation()
    await connection.execAsync('COMMIT')
    return result
  } catch (error) {
    // ROLLBACK fails when SQLite has already rolled back (a full disk); `error` is the cause.
    await Promise.allSettled([connection.execAsync('ROLLBACK')])
    throw error
  }
}

async function applyMigrations(connection: SqliteConnection, migrations: string[]): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', [])
  const version = row?.user_version ?? 0
  if (version > migrations.length) {
    throw new Error(`Schema version ${version} is newer than the supported ${migrations.length}`)
  }
  if (version === migrations.length) return

  await runInTransaction(connection, async () => {
    for (const migration of migrations.slice(version)) await connection.execAsync(migration)
    await connection.execAsync(`PRAGMA user_version = ${migrations.length}`)
  })
}

/** Migrates the connection. On failure it closes the connection and leaves the file unchanged. */
export async function prepareDatabase(
  connection: SqliteConnection,
  migrations: string[],
): Promise<Database> {
  try {
    // secure_delete overwrites deleted records, which would otherwise stay readable in the file.
    await connection.execAsync('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON')
    await applyMigrations(connection, migrations)
  } catch (error) {
    await connection.closeAsync()
    throw error
  }

  const handle: Queryable = {
    execute: async (sql, parameters = []) => (await connection.runAsync(sql, parameters)).changes,
    query: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
  }

  // expo-sqlite lets any statement join an open transaction, so all work goes through one queue.
  let queueTail: Promise<unknown> = Promise.resolve()
  function enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(task)
    queueTail = Promise.allSettled([result])
    return result
  }

  return {
    execute: (sql, parameters) => enqueue(() => handle.execute(sql, parameters)),
    query: (sql, parameters) => enqueue(() => handle.query(sql, parameters)),
    runTransaction: (operation) =>
      enqueue(() => runInTransaction(connection, () => operation(handle))),
  }
}
