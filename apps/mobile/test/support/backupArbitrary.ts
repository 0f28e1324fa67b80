import {
  addDays,
  AISLES,
  DIET_STYLES,
  GLUCOSE_UNITS,
  INTOLERANCES,
  READING_CONTEXTS,
  SLOTS,
} from '@steadyfork/core'
import fc from 'fast-check'
import type { Backup } from '../../src/services/backupFile'
import { buildBackup, buildImportedRecords } from './backups'
import {
  buildGlucoseReading,
  buildHba1cReading,
  buildPlanEntry,
  buildProfile,
  buildRecipe,
  buildShoppingItem,
  CURRENT_WEEK,
  TODAY,
} from './builders'

// Includes text that SQLite or JSON could take for another type.
const text = fc.oneof(
  fc.string({ unit: 'grapheme-composite', maxLength: 12 }),
  fc.constantFrom('null', '007', '{"a":1}', "'); --", 'a\r\n\tb', '\\u00e9'),
)
const name = text.map((value) => value.trim() || 'Name')
const instant = fc
  .date({ min: new Date('2000-01-01'), max: new Date('2030-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString())
const amount = fc.integer({ min: 1, max: 999_999 }).map((thousandths) => thousandths / 1000)
const barcode = fc.stringMatching(/^(\d{8}|\d{13})$/)

const readingFields = {
  takenAt: instant,
  utcOffsetMinutes: fc.integer({ min: -720, max: 840 }),
  note: fc.option(text),
}

const glucoseReading = fc
  .record({
    ...readingFields,
    valueMgdl: fc.integer({ min: 20, max: 600 }),
    context: fc.constantFrom(...READING_CONTEXTS),
    meal: fc.option(
      fc.record({ recipeId: fc.constant(null), title: text, carbsG: fc.option(amount) }),
    ),
  })
  .map(buildGlucoseReading)

const hba1cReading = fc
  .record({
    ...readingFields,
    valuePercent: fc.integer({ min: 40, max: 150 }).map((tenths) => tenths / 10),
    valueMmolMol: fc.option(fc.integer({ min: 20, max: 140 })),
  })
  .map(buildHba1cReading)

const profile = fc
  .record({
    firstName: name,
    glucoseUnit: fc.constantFrom(...GLUCOSE_UNITS),
    intolerances: fc.subarray([...INTOLERANCES]),
    dietStyle: fc.constantFrom(...DIET_STYLES),
    dislikes: fc.array(text),
  })
  .map(buildProfile)

const planEntry = fc
  .record({
    date: fc.nat(30).map((dayCount) => addDays(TODAY, dayCount)),
    slot: fc.constantFrom(...SLOTS),
    freeText: text,
    isLeftover: fc.boolean(),
  })
  .map(buildPlanEntry)

const shoppingItem = fc
  .record({
    name,
    quantity: fc.option(amount),
    aisle: fc.constantFrom(...AISLES),
    checked: fc.boolean(),
    origin: fc.option(text.map((mergeKey) => ({ ...CURRENT_WEEK, mergeKey }))),
  })
  .map((fields) => buildShoppingItem({ ...fields, source: fields.origin ? 'plan' : 'manual' }))

const nutrient = fc.option(amount)
const scannedProduct = fc.record({
  barcode,
  name,
  brand: fc.option(text),
  grade: fc.constantFrom('A', 'E', 'unknown'),
  gradeSource: fc.constantFrom('server', 'estimate'),
  isDrink: fc.boolean(),
  isPrepared: fc.boolean(),
  isManual: fc.boolean(),
  per100g: fc.record({
    kcal: nutrient,
    carbsG: nutrient,
    sugarsG: nutrient,
    fibreG: nutrient,
    fatG: nutrient,
    satFatG: nutrient,
    proteinG: nutrient,
    saltG: nutrient,
  }),
  scannedAt: instant,
})

/** Generates backups with records in every table. */
export const backupArbitrary: fc.Arbitrary<Backup> = fc
  .record({
    profile,
    imported: fc.integer({ min: 1, max: 5 }).map(buildImportedRecords),
    typedReadings: fc.array(fc.oneof(glucoseReading, hba1cReading)),
    planEntries: fc.uniqueArray(planEntry, { selector: ({ date, slot }) => `${date}/${slot}` }),
    shoppingItems: fc.array(shoppingItem),
    scannedProducts: fc.uniqueArray(scannedProduct, { selector: (product) => product.barcode }),
    pendingScans: fc.uniqueArray(fc.record({ barcode, scannedAt: instant }), {
      selector: (scan) => scan.barcode,
    }),
    recipe: name.map((title) => buildRecipe({ title })),
    favouriteTime: instant,
  })
  .map(({ imported, typedReadings, recipe, favouriteTime, ...records }) =>
    buildBackup({
      ...records,
      ...imported,
      readings: [...imported.readings, ...typedReadings],
      favourites: [{ recipeId: recipe.id, createdAt: favouriteTime }],
      recipes: [recipe],
    }),
  )
