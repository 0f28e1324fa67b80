import { Platform } from 'react-native'
import {
  ATT_PROCEDURE_IN_PROGRESS,
  ATT_SUBSCRIPTION_MISSING,
  getAttStatus,
  isBondingError,
} from './bleErrors'
import type { GattLink } from './GattLink'

/** With BONDING_DELAY_MS, this covers the 30 seconds that pairing may take. */
const MAX_ATTEMPT_COUNT = 16
// Both delays stay below the five idle seconds after which a meter may disconnect.
const BONDING_DELAY_MS = 2_000
const SUBSCRIPTION_DELAY_MS = 500
const ATTEMPTS_PER_SUBSCRIPTION = 3

/** Returns null when another attempt cannot succeed. */
function getRetryDelayMs(link: GattLink, error: unknown): number | null {
  const status = getAttStatus(error)
  if (status === ATT_PROCEDURE_IN_PROGRESS) return BONDING_DELAY_MS
  if (status === ATT_SUBSCRIPTION_MISSING) return SUBSCRIPTION_DELAY_MS
  // The meter is sending records without a request, and they must be stored first.
  if (link.hasNotifications()) return null
  // Android fails the operation that triggers bonding. On iOS this error is the user's refusal.
  return Platform.OS === 'android' && isBondingError(error) ? BONDING_DELAY_MS : null
}

/** Repeats `operation` while the meter is bonding, busy, or not yet subscribed to. */
export async function retryOperation<Result>(
  link: GattLink,
  operation: () => Promise<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await operation()
    } catch (error) {
      const delayMs = getRetryDelayMs(link, error)
      if (delayMs === null || attemptCount === MAX_ATTEMPT_COUNT) throw error
      // A subscription that is merely late must not be restarted by every attempt.
      const isSubscriptionLost =
        getAttStatus(error) === ATT_SUBSCRIPTION_MISSING &&
        attemptCount % ATTEMPTS_PER_SUBSCRIPTION === 0
      if (isSubscriptionLost && !link.hasNotifications()) link.unsubscribe()
      await link.pause(delayMs)
    }
  }
}
