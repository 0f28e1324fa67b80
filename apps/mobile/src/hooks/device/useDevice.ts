import { useQuery, useQueryClient } from '@tanstack/react-query'
import { useCallback } from 'react'
import { useAdapters } from '../../providers/contexts'
import { openAccountDatabase, openDevice, type Device } from '../../services/openDatabases'
import {
  DEFAULT_DEVICE_SETTINGS,
  readDeviceSettings,
  saveDeviceSettings,
  type DeviceSettings,
} from '../../storage/deviceSettingsRepository'
import { QUERY_KEYS } from '../queryKeys'

// Each database is opened once per process, so that all its statements share one queue.
const CONNECTION_OPTIONS = { gcTime: Infinity, structuralSharing: false }

export function useDevice() {
  const adapters = useAdapters()
  const queryClient = useQueryClient()
  const query = useQuery({
    ...CONNECTION_OPTIONS,
    queryKey: QUERY_KEYS.device,
    queryFn: () => openDevice(adapters),
  })
  const database = query.data?.database

  const saveSettings = useCallback(
    async (changes: Partial<DeviceSettings>) => {
      if (!database) throw new Error('The device database is not open')
      await saveDeviceSettings(database, changes)
      queryClient.setQueryData<Device>(QUERY_KEYS.device, {
        database,
        settings: await readDeviceSettings(database),
      })
    },
    [database, queryClient],
  )

  return { query, settings: query.data?.settings ?? DEFAULT_DEVICE_SETTINGS, saveSettings }
}

export function useAccountDatabase(email: string) {
  const adapters = useAdapters()
  return useQuery({
    ...CONNECTION_OPTIONS,
    queryKey: [...QUERY_KEYS.accountDatabase, email],
    queryFn: () => openAccountDatabase(adapters, email),
  })
}
