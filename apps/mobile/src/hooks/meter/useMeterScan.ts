import { useState } from 'react'
import { MeterError, type MeterFailure, type NearbyMeter } from '../../native/meterClient'
import { useAdapters } from '../../providers/contexts'
import { useMeterTask } from './useMeterTask'

/** Keeps the order of discovery, so that no row moves under the user's finger. */
function mergeMeter(meters: NearbyMeter[], found: NearbyMeter): NearbyMeter[] {
  const listed = meters.find((meter) => meter.bleAddress === found.bleAddress)
  if (!listed) return [...meters, found]
  // The name can arrive in a later advertisement.
  if (listed.name || !found.name) return meters
  return meters.map((meter) => (meter === listed ? found : meter))
}

function getScanFailure(error: Error): MeterFailure {
  return error instanceof MeterError ? error.failure : 'scan_failed'
}

/** Scans while the calling component is mounted. */
export function useMeterScan() {
  const { meterClient } = useAdapters()
  const [meters, setMeters] = useState<NearbyMeter[]>([])
  const { error, isSuccess } = useMeterTask((signal) =>
    meterClient.scan((found) => setMeters((current) => mergeMeter(current, found)), signal),
  )

  return { meters, isFinished: isSuccess, failure: error && getScanFailure(error) }
}
