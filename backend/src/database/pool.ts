import pg from 'pg'
import type { Logger } from 'pino'
import { describeError } from '../content/ContentError.js'

const CONNECTION_TIMEOUT_MS = 3000

/** A pool, or the client of an open transaction. */
export type Queryable = Pick<pg.Pool, 'query'>

/** Without `queryTimeoutMs`, a query can run for any time, as an import must. */
export function createPool(databaseUrl: string, logger: Logger, queryTimeoutMs?: number): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // query_timeout covers a server that does not answer. statement_timeout cancels the statement
    // on a server that does, where abandoned statements would otherwise exhaust max_connections.
    query_timeout: queryTimeoutMs,
    statement_timeout: queryTimeoutMs,
  })
  const logConnectionError = (error: Error) => logger.warn({ error }, 'database connection lost')
  // The pool's listener covers idle clients only. An unhandled error event ends the process.
  pool.on('error', logConnectionError)
  pool.on('acquire', (client) => client.on('error', logConnectionError))
  pool.on('release', (_error, client) => client.off('error', logConnectionError))
  return pool
}

/** Lets a command fail at its start, with a message that names the setting to correct. */
export async function verifyConnection(database: Queryable): Promise<void> {
  try {
    await database.query('SELECT 1')
  } catch (cause) {
    throw new Error(`Cannot connect to PostgreSQL at DATABASE_URL: ${describeError(cause)}`, {
      cause,
    })
  }
}

export async function runTransaction<Result>(
  pool: pg.Pool,
  operation: (client: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect()
  try {
    await client.query('BEGIN')
    const result = await operation(client)
    await client.query('COMMIT')
    client.release()
    return result
  } catch (error) {
    // Destroying the connection rolls back, also when the connection can no longer send ROLLBACK.
    client.release(true)
    throw error
  }
}

/** Returns the row of a statement that always yields exactly one. */
export function getOnlyRow<Row extends pg.QueryResultRow>(result: pg.QueryResult<Row>): Row {
  const [row] = result.rows
  if (!row) throw new Error(`Expected one row from ${result.command}, received none`)
  return row
}
