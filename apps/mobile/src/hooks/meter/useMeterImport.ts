import { convertToEpochMs, MINUTE_MS, type MeterTime } from '@steadyfork/core'
import { useQueryClient } from '@tanstack/react-query'
import { parseISO } from 'date-fns/parseISO'
import { useState } from 'react'
import { playLightHaptic } from '../../native/haptics'
import type { NearbyMeter } from '../../native/meterClient'
import { useAccount, useAdapters } from '../../providers/contexts'
import { importMeterRecords, type ImportProgress } from '../../services/importMeterRecords'
import { invalidateScopes } from '../queryKeys'
import { useMeterTask } from './useMeterTask'

/** Unlike getTimezoneOffset, this keeps the meter's time in the hour that a clock change skips. */
function resolveUtcOffsetMinutes(meterTime: MeterTime): number {
  return Math.round((convertToEpochMs(meterTime, 0) - parseISO(meterTime).getTime()) / MINUTE_MS)
}

/** Imports from `target` while the calling component is mounted. `progress` is null at first. */
export function useMeterImport(target: NearbyMeter) {
  const { meterClient, getCurrentTime } = useAdapters()
  const { database } = useAccount()
  const queryClient = useQueryClient()
  const [progress, setProgress] = useState<ImportProgress | null>(null)

  const { data, error, abortTask } = useMeterTask(async (signal) => {
    try {
      const result = await importMeterRecords(target, {
        database,
        meterClient,
        readPhoneClock: () => ({ nowMs: getCurrentTime().getTime(), resolveUtcOffsetMinutes }),
        signal,
        onProgress: setProgress,
      })
      if (!result.failure) playLightHaptic()
      return result
    } finally {
      await invalidateScopes(queryClient, ['readings', 'meters'])
    }
  })

  return { progress, result: data, hasSaveFailed: error !== null, stopImport: abortTask }
}
