import pg from 'pg'
import type { Logger } from 'pino'

const CONNECTION_TIMEOUT_MS = 3000

/** A pool, or the client of an open transaction. */
export type Queryable = Pick<pg.Pool, 'query'>

export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  })
  const logConnectionError = (error: Error) => logger.warn({ error }, 'database connection lost')
  // The pool's listener covers idle clients only. An unhandled error event ends the process.
  pool.on('error', logConnectionError)
  pool.on('acquire', (client) => client.on('error', logConnectionError))
  pool.on('release', (_error, client) => client.off('error', logConnectionError))
  return pool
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
