// The tables of the user's own records.
import type {
  Favourite,
  GlucoseReading,
  Hba1cReading,
  Meter,
  MeterRecord,
  PendingScan,
  PlanEntry,
  Profile,
  Reading,
  ScannedProduct,
  ShoppingItem,
} from '@steadyfork/core'
import type { Table } from './table'

export const PROFILE_TABLE: Table<Profile> = {
  name: 'profile',
  columns: {
    id: 'value',
    userId: 'value',
    firstName: 'value',
    glucoseUnit: 'value',
    hba1cUnit: 'value',
    targetLow: 'value',
    targetHigh: 'value',
    intolerances: 'json',
    dietStyle: 'value',
    dislikes: 'json',
    mealsPerDay: 'value',
    householdSize: 'value',
    disclaimerAcceptedAt: 'value',
  },
}

export const FAVOURITE_TABLE: Table<Favourite> = {
  name: 'favourites',
  columns: { recipeId: 'value', createdAt: 'value' },
}

export const PLAN_ENTRY_TABLE: Table<PlanEntry> = {
  name: 'planEntries',
  columns: {
    id: 'value',
    date: 'value',
    slot: 'value',
    recipeId: 'value',
    freeText: 'value',
    servings: 'value',
    isLeftover: 'boolean',
  },
}

export const SHOPPING_ITEM_TABLE: Table<ShoppingItem> = {
  name: 'shoppingItems',
  columns: {
    id: 'value',
    name: 'value',
    quantity: 'value',
    unit: 'value',
    aisle: 'value',
    checked: 'boolean',
    source: 'value',
    origin: 'json',
    createdAt: 'value',
  },
}

const READING_COLUMNS: Table<
  Record<keyof GlucoseReading | keyof Hba1cReading, unknown>
>['columns'] = {
  id: 'value',
  type: 'value',
  takenAt: 'value',
  utcOffsetMinutes: 'value',
  note: 'value',
  valueMgdl: 'value',
  context: 'value',
  source: 'value',
  meterId: 'value',
  meterSequence: 'value',
  meal: 'json',
  valuePercent: 'value',
  valueMmolMol: 'value',
}

/** A selected row also holds the other reading type's fields, as null. */
export const READING_TABLE: Table<Reading> = { name: 'readings', columns: READING_COLUMNS }

export const METER_TABLE: Table<Meter> = {
  name: 'meters',
  columns: {
    id: 'value',
    name: 'value',
    bleAddress: 'value',
    lastSequence: 'value',
    pairedAt: 'value',
    lastSyncedAt: 'value',
  },
}

export const METER_RECORD_TABLE: Table<MeterRecord> = {
  name: 'meterRecords',
  columns: { meterId: 'value', sequenceNumber: 'value', meterTime: 'value', outcome: 'value' },
}

export const SCANNED_PRODUCT_TABLE: Table<ScannedProduct> = {
  name: 'scannedProducts',
  columns: {
    barcode: 'value',
    name: 'value',
    brand: 'value',
    grade: 'value',
    gradeSource: 'value',
    isDrink: 'boolean',
    isPrepared: 'boolean',
    isManual: 'boolean',
    per100g: 'json',
    scannedAt: 'value',
  },
}

export const PENDING_SCAN_TABLE: Table<PendingScan> = {
  name: 'pendingScans',
  columns: { barcode: 'value', scannedAt: 'value' },
}
