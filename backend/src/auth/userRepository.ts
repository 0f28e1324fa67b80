import { getOnlyRow, type Queryable } from '../database/pool.js'

export async function findOrCreateUser(
  database: Queryable,
  email: string,
): Promise<{ userId: string; isNew: boolean }> {
  const inserted = await database.query(
    'INSERT INTO users (email) VALUES ($1) ON CONFLICT DO NOTHING',
    [email],
  )
  const user = getOnlyRow(
    await database.query<{ id: string }>('SELECT id FROM users WHERE email = $1', [email]),
  )
  return { userId: user.id, isNew: inserted.rowCount === 1 }
}

/** Cascades to the user's sessions and support messages. */
export async function deleteUser(database: Queryable, userId: string): Promise<void> {
  await database.query('DELETE FROM users WHERE id = $1', [userId])
}
