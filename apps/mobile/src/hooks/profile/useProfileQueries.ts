import type { Preferences } from '@steadyfork/core'
import { useQuery } from '@tanstack/react-query'
import { randomUUID } from 'expo-crypto'
import { playLightHaptic } from '../../native/haptics'
import { useAccount, useAdapters, useDeviceSettings } from '../../providers/contexts'
import { findProfile, saveProfile } from '../../storage/profileRepository'
import { QUERY_KEYS } from '../queryKeys'
import { useLocalMutation } from '../useLocalMutation'

export function useStoredProfile() {
  const { database } = useAccount()
  return useQuery({ queryKey: QUERY_KEYS.profile, queryFn: () => findProfile(database) })
}

/** Creates the profile, or updates the preferences of the existing one. */
export function useSavePreferences() {
  const { getCurrentTime } = useAdapters()
  const { account } = useAccount()
  const { settings } = useDeviceSettings()

  return useLocalMutation({
    changedScopes: ['profile'],
    async write(database, preferences: Preferences) {
      const identity = (await findProfile(database)) ?? {
        id: randomUUID(),
        userId: account.userId,
        disclaimerAcceptedAt: settings.noticeAcceptedAt ?? getCurrentTime().toISOString(),
      }
      await saveProfile(database, { ...identity, ...preferences })
    },
    onSuccess: playLightHaptic,
  })
}
