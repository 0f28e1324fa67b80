import type { Reading } from '../glucose'
import type { Meter, MeterRecord } from '../meter'
import type { PlanEntry } from '../plan'
import type { PendingScan, ScannedProduct } from '../products'
import type { Profile } from '../profile'
import type { Favourite } from '../recipes'
import type { ShoppingItem } from '../shopping'

/** Every record of one account. */
export interface UserRecords {
  profile: Profile
  readings: Reading[]
  meters: Meter[]
  meterRecords: MeterRecord[]
  planEntries: PlanEntry[]
  favourites: Favourite[]
  shoppingItems: ShoppingItem[]
  scannedProducts: ScannedProduct[]
  pendingScans: PendingScan[]
}

export function countUserRecords(records: UserRecords) {
  const hba1cCount = records.readings.filter((reading) => reading.type === 'hba1c').length
  return {
    glucose: records.readings.length - hba1cCount,
    hba1c: hba1cCount,
    planEntries: records.planEntries.length,
    favourites: records.favourites.length,
    shoppingItems: records.shoppingItems.length,
    scans: records.scannedProducts.length + records.pendingScans.length,
    meters: records.meters.length,
  }
}

/** Lists each recipe of the plan, the favourites and the readings' linked meals once. */
export function listReferencedRecipeIds(records: UserRecords): string[] {
  const ids = new Set([
    ...records.planEntries.map((entry) => entry.recipeId),
    ...records.favourites.map((favourite) => favourite.recipeId),
    ...records.readings.map((reading) => reading.type === 'glucose' && reading.meal?.recipeId),
  ])
  return [...ids].filter((id) => typeof id === 'string')
}
