// Creates the databases of the dev server, the tests and the benchmarks.
import pg from 'pg'
import { describeError } from '../src/content/ContentError.js'
import { loadEnvironmentFile } from '../src/environmentFile.js'

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/steadyfork_dev'

function readConfiguredUrl(): URL {
  loadEnvironmentFile()
  return new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL)
}

export function getDevDatabaseName(): string {
  return decodeURIComponent(readConfiguredUrl().pathname.slice(1))
}

export function getDatabaseUrl(databaseName: string): string {
  const url = readConfiguredUrl()
  url.pathname = databaseName
  return url.href
}

export async function runAdminQuery(text: string, values?: unknown[]): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: getDatabaseUrl('postgres'),
    connectionTimeoutMillis: 5000,
  })
  try {
    await client.connect()
  } catch (cause) {
    const lines = [
      `Cannot connect to PostgreSQL at ${readConfiguredUrl().host}: ${describeError(cause)}`,
      'Start PostgreSQL, or set DATABASE_URL (in the environment or backend/.env) to a login that',
      `can create databases. The default is ${DEFAULT_DATABASE_URL}`,
    ]
    throw new Error(lines.join('\n'), { cause })
  }
  try {
    return await client.query(text, values)
  } finally {
    await client.end()
  }
}

/** Creates the database unless it exists, and returns its URL. */
export async function ensureDatabase(
  databaseName: string,
  templateName = 'template1',
): Promise<string> {
  const existing = await runAdminQuery('SELECT FROM pg_database WHERE datname = $1', [databaseName])
  if (!existing.rowCount) {
    await runAdminQuery(
      `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} TEMPLATE ${pg.escapeIdentifier(templateName)}`,
    )
  }
  return getDatabaseUrl(databaseName)
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runAdminQuery(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`)
}
