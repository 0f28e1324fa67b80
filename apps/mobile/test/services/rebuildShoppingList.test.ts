import { shiftRange, type DateRange, type PlanEntry, type ShoppingItem } from '@steadyfork/core'
import { rebuildShoppingList } from '../../src/services/rebuildShoppingList'
import { saveSyncedItems } from '../../src/storage/catalogueRepository'
import type { Database } from '../../src/storage/database'
import { insertPlanEntries } from '../../src/storage/planRepository'
import { listShoppingItems, saveShoppingItems } from '../../src/storage/shoppingRepository'
import { createTestDatabase } from '../fakes/sqlite'
import {
  buildIngredient,
  buildPlanEntry,
  buildRecipe,
  buildShoppingItem,
  CURRENT_WEEK,
  NOW,
} from '../support/builders'

const BREAD = buildRecipe({
  baseServings: 2,
  ingredients: [buildIngredient({ name: 'flour', quantity: 200 })],
})
const NEXT_WEEK = shiftRange(CURRENT_WEEK, 7)
let database: Database

beforeEach(async () => {
  database = await createTestDatabase()
  await saveSyncedItems(database, 'recipe', [BREAD], 0)
})

const planBread = (...entries: Partial<PlanEntry>[]) =>
  insertPlanEntries(
    database,
    entries.map((entry) => buildPlanEntry({ recipeId: BREAD.id, ...entry })),
    'overwrite',
  )

async function rebuildList(range: DateRange = CURRENT_WEEK) {
  await rebuildShoppingList(database, range, new Date(NOW))
  return listShoppingItems(database)
}

async function buildAndEditItem(changes: Partial<ShoppingItem>) {
  const [item] = await rebuildList()
  await saveShoppingItems(database, [{ ...item, ...changes }])
}

it('includes both ends of the range and nothing beyond', async () => {
  await planBread(
    ...['2026-10-30', '2026-10-31', '2026-11-01', '2026-11-02', '2026-11-03'].map((date) => ({
      date,
      servings: 1,
    })),
  )

  expect(await rebuildList({ startDate: '2026-10-31', endDate: '2026-11-02' })).toMatchObject([
    { quantity: 300 },
  ])
})

it('gives the same list when built twice', async () => {
  await planBread({})
  await rebuildList()

  expect(await rebuildList()).toMatchObject([{ name: 'flour', quantity: 200 }])
})

it('neither merges nor changes a manual item', async () => {
  const manualItem = buildShoppingItem({ name: 'flour', quantity: 50, unit: 'g' })
  await saveShoppingItems(database, [manualItem])
  await planBread({})

  expect(await rebuildList()).toMatchObject([manualItem, { quantity: 200 }])
})

it('subtracts what is checked for the same range', async () => {
  await planBread({ servings: 8 })
  await buildAndEditItem({ checked: true })
  await planBread({ servings: 10 })

  expect(await rebuildList()).toMatchObject([
    { quantity: 800, checked: true },
    { quantity: 200, checked: false },
  ])
})

it('does not subtract what is checked for another range', async () => {
  await planBread({}, { date: NEXT_WEEK.startDate })
  await buildAndEditItem({ checked: true })
  await rebuildList(NEXT_WEEK)

  expect(await rebuildList(NEXT_WEEK)).toMatchObject([
    { checked: true },
    { quantity: 200, checked: false },
  ])
})

it('replaces an edited plan item', async () => {
  await planBread({ servings: 8 })
  await buildAndEditItem({ quantity: 500 })

  expect(await rebuildList()).toMatchObject([{ quantity: 800 }])
})
