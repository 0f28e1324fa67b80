import type pg from 'pg'
import { describeError } from '../content/ContentError.js'
import { createPool, verifyConnection } from '../database/pool.js'
import { loadEnvironmentFile } from '../environmentFile.js'
import { createLogger } from '../logger.js'
import { readDatabaseUrl } from '../settings.js'

/** Runs an entry point. A failure prints its message, without a stack trace, and exits with 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  loadEnvironmentFile()
  try {
    await command()
  } catch (error) {
    console.error(describeError(error))
    process.exit(1)
  }
}

export function runDatabaseCommand(command: (pool: pg.Pool) => Promise<void>): Promise<void> {
  return runCommand(async () => {
    const pool = createPool(readDatabaseUrl(process.env), createLogger())
    await verifyConnection(pool)
    await command(pool)
    await pool.end()
  })
}
