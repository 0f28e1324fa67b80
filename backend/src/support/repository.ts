import { getOnlyRow, type Queryable } from '../database/pool.js'
import type { SupportMessage } from './schemas.js'

/** Returns the id of the stored message. */
export async function insertSupportMessage(
  database: Queryable,
  userId: string,
  { email, message }: SupportMessage,
): Promise<string> {
  const result = await database.query<{ id: string }>(
    'INSERT INTO support_messages (user_id, reply_email, message) VALUES ($1, $2, $3) RETURNING id',
    [userId, email, message],
  )
  return getOnlyRow(result).id
}

export async function markSupportMessageMailed(database: Queryable, id: string): Promise<void> {
  await database.query('UPDATE support_messages SET mailed_at = now() WHERE id = $1', [id])
}
