import pg from 'pg'

// SQLSTATE classes: connection exception, insufficient resources, operator intervention.
const OUTAGE_SQLSTATE_PATTERN = /^(08|53|57)/

const NETWORK_ERROR_CODES = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
]

// pg gives its own connection and timeout errors no code.
const DRIVER_ERROR_MESSAGES = [
  'Client has encountered a connection error and is not queryable',
  'Connection terminated due to connection timeout',
  'Connection terminated unexpectedly',
  'Query read timeout',
  'timeout exceeded when trying to connect',
]

/** Distinguishes an unreachable, restarting or overloaded database from a faulty statement. */
export function isDatabaseOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false
  const code = 'code' in error ? String(error.code) : ''
  if (error instanceof pg.DatabaseError) return OUTAGE_SQLSTATE_PATTERN.test(code)
  return NETWORK_ERROR_CODES.includes(code) || DRIVER_ERROR_MESSAGES.includes(error.message)
}
