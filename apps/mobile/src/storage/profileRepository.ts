import type { Profile } from '@steadyfork/core'
import type { Queryable } from './database'
import { insertRows, selectRows } from './table'
import { PROFILE_TABLE } from './tables'

export async function findProfile(database: Queryable): Promise<Profile | null> {
  const [profile = null] = await selectRows(database, PROFILE_TABLE)
  return profile
}

export async function saveProfile(database: Queryable, profile: Profile): Promise<void> {
  await insertRows(database, PROFILE_TABLE, [profile], 'overwrite')
}
