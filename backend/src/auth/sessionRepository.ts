import type { Queryable } from '../database/pool.js'

const IS_UNEXPIRED = "last_used_at > now() - interval '180 days'"

export interface Session {
  tokenHash: string
  userId: string
}

export async function insertSession(
  database: Queryable,
  { tokenHash, userId }: Session,
): Promise<void> {
  await database.query('INSERT INTO sessions (token_hash, user_id) VALUES ($1, $2)', [
    tokenHash,
    userId,
  ])
}

/** Returns the unexpired session and extends it. Writing at most hourly keeps requests read-only. */
export async function resumeSession(
  database: Queryable,
  tokenHash: string,
): Promise<Session | null> {
  const { rows } = await database.query<{ user_id: string; is_stale: boolean }>({
    name: 'find-session',
    text: `SELECT user_id, last_used_at < now() - interval '1 hour' AS is_stale
           FROM sessions WHERE token_hash = $1 AND ${IS_UNEXPIRED}`,
    values: [tokenHash],
  })
  const [row] = rows
  if (!row) return null
  if (row.is_stale) {
    await database.query('UPDATE sessions SET last_used_at = now() WHERE token_hash = $1', [
      tokenHash,
    ])
  }
  return { tokenHash, userId: row.user_id }
}

export async function deleteSession(database: Queryable, tokenHash: string): Promise<void> {
  await database.query('DELETE FROM sessions WHERE token_hash = $1', [tokenHash])
}

export async function deleteExpiredSessions(database: Queryable): Promise<void> {
  await database.query(`DELETE FROM sessions WHERE NOT (${IS_UNEXPIRED})`)
}
