// The conflicts of a restore that no primary key or unique constraint detects.
import type { Reading } from '../glucose'
import { buildMeterReadingId, type MeterRecord } from '../meter'
import { isBuiltForRange, type ShoppingItem } from '../shopping'

/** A reading whose MeterRecord is stored is either in the diary or was deleted from it. */
export function selectRestorableReadings(
  backupReadings: Reading[],
  storedMeterRecords: MeterRecord[],
): Reading[] {
  const receivedIds = new Set(storedMeterRecords.map(buildMeterReadingId))
  return backupReadings.filter((reading) => !receivedIds.has(reading.id))
}

/** Returns the ids of the meters that have a record in `records` which `otherRecords` lacks. */
export function findMetersWithExtraRecords(
  records: MeterRecord[],
  otherRecords: MeterRecord[],
): string[] {
  const otherIds = new Set(otherRecords.map(buildMeterReadingId))
  const extraRecords = records.filter((record) => !otherIds.has(buildMeterReadingId(record)))
  return [...new Set(extraRecords.map((record) => record.meterId))]
}

function isSamePlanItem(item: ShoppingItem, otherItem: ShoppingItem): boolean {
  if (!item.origin || item.origin.mergeKey !== otherItem.origin?.mergeKey) return false
  return isBuiltForRange(otherItem, item.origin) || (!item.checked && !otherItem.checked)
}

/** Every build gives its items new ids, so plan items are compared by their origin. */
export function selectRestorableShoppingItems(
  backupItems: ShoppingItem[],
  storedItems: ShoppingItem[],
): ShoppingItem[] {
  return backupItems.filter(
    (item) => !storedItems.some((storedItem) => isSamePlanItem(item, storedItem)),
  )
}
