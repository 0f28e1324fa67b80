import type { CataloguePage } from '@steadyfork/api-client'
import type { Recipe } from '@steadyfork/core'
import { syncCatalogue } from '../../src/services/syncCatalogue'
import { listPublishedItems, listRecipesByIds } from '../../src/storage/catalogueRepository'
import type { Database } from '../../src/storage/database'
import { buildPage } from '../fakes/server'
import { createTestDatabase } from '../fakes/sqlite'
import { buildRecipe } from '../support/builders'

const [FIRST, SECOND] = [buildRecipe(), buildRecipe()]
let database: Database

beforeEach(async () => {
  database = await createTestDatabase()
})

/** Serves the pages in order, then loses the connection. Returns the requests made. */
async function syncPages(...pages: CataloguePage<Recipe>[]) {
  const fetchRecipePage = jest.fn().mockRejectedValue(new Error('offline'))
  for (const page of pages) fetchRecipePage.mockResolvedValueOnce(page)
  await Promise.allSettled([
    syncCatalogue(database, { fetchRecipePage, fetchArticlePage: jest.fn() }, 'recipe', jest.fn()),
  ])
  return fetchRecipePage.mock.calls.flat()
}

const listRecipes = () => listPublishedItems(database, 'recipe')

it('keeps the pages received before the connection is lost', async () => {
  await syncPages(buildPage([FIRST], { hasMore: true }), buildPage([SECOND], { hasMore: true }))

  expect(await listRecipes()).toEqual([FIRST, SECOND])
})

it('resumes after the last stored page', async () => {
  await syncPages(
    buildPage([FIRST], { hasMore: true }),
    buildPage([SECOND], { hasMore: true, nextCursor: '400', importId: 'import' }),
  )

  expect(await syncPages()).toEqual([{ since: '400', importId: 'import' }])
})

it('updates a recipe without moving it in the list', async () => {
  await syncPages(buildPage([FIRST, SECOND]))

  await syncPages(buildPage([{ ...FIRST, title: 'Changed' }]))

  expect(await listRecipes()).toEqual([{ ...FIRST, title: 'Changed' }, SECOND])
})

it('unlists a withdrawn recipe and keeps it readable', async () => {
  await syncPages(buildPage([FIRST]))

  await syncPages(buildPage([], { withdrawnIds: [FIRST.id] }))

  expect([await listRecipes(), await listRecipesByIds(database, [FIRST.id])]).toEqual([[], [FIRST]])
})

it('withdraws nothing while a restarted sync is incomplete', async () => {
  await syncPages(buildPage([FIRST, SECOND]))

  await syncPages(buildPage([FIRST], { isReset: true, hasMore: true }))

  expect(await listRecipes()).toHaveLength(2)
})

it('withdraws what an interrupted, restarted sync has not delivered by its end', async () => {
  await syncPages(buildPage([FIRST, SECOND]))
  await syncPages(buildPage([FIRST], { isReset: true, hasMore: true }))

  await syncPages(buildPage([]))

  expect(await listRecipes()).toEqual([FIRST])
})
