import type { Queryable } from '../database/pool.js'

export const CODE_LIFETIME_MINUTES = 10
const MAX_ATTEMPT_COUNT = 5

interface HashedCode {
  emailHash: string
  codeHash: string
}

export async function replaceCode(
  database: Queryable,
  { emailHash, codeHash }: HashedCode,
): Promise<void> {
  await database.query(
    `INSERT INTO sign_in_codes (email_hash, code_hash, expires_at)
     VALUES ($1, $2, now() + make_interval(mins => $3))
     ON CONFLICT (email_hash) DO UPDATE
     SET code_hash = excluded.code_hash, expires_at = excluded.expires_at,
         attempt_count = 0, is_used = false`,
    [emailHash, codeHash, CODE_LIFETIME_MINUTES],
  )
}

export async function attemptCode(
  database: Queryable,
  { emailHash, codeHash }: HashedCode,
): Promise<'accepted' | 'code_wrong' | 'code_locked' | 'code_expired'> {
  // One conditional UPDATE checks and counts, so concurrent requests cannot exceed the attempts.
  const attempts = await database.query<{ is_used: boolean; attempt_count: number }>(
    `UPDATE sign_in_codes SET attempt_count = attempt_count + 1, is_used = (code_hash = $2)
     WHERE email_hash = $1 AND NOT is_used AND expires_at > now() AND attempt_count < $3
     RETURNING is_used, attempt_count`,
    [emailHash, codeHash, MAX_ATTEMPT_COUNT],
  )
  const [attempt] = attempts.rows
  if (attempt?.is_used) return 'accepted'
  if (attempt) return attempt.attempt_count < MAX_ATTEMPT_COUNT ? 'code_wrong' : 'code_locked'

  const lockedCodes = await database.query(
    'SELECT FROM sign_in_codes WHERE email_hash = $1 AND NOT is_used AND expires_at > now()',
    [emailHash],
  )
  return lockedCodes.rowCount ? 'code_locked' : 'code_expired'
}

export async function deleteExpiredCodes(database: Queryable): Promise<void> {
  await database.query('DELETE FROM sign_in_codes WHERE expires_at <= now()')
}
