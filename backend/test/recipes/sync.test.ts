import { randomUUID } from 'node:crypto'
import { readdirSync } from 'node:fs'
import { describe, expect, it } from 'vitest'
import { importCatalogue } from '../../src/catalogue/importRepository.js'
import { CONTENT_DIRECTORY } from '../../src/content/contentDirectory.js'
import type { StoredRecipe } from '../../src/recipes/schemas.js'
import { buildRecipe } from '../harness/builders.js'
import { findSchemaErrors } from '../harness/openApi.js'
import { startTestServer } from '../harness/testServer.js'

async function startServerWithRecipes(initialRecipes: StoredRecipe[]) {
  const server = await startTestServer()
  const client = await server.signIn()
  const importRecipes = (recipes: StoredRecipe[]) =>
    importCatalogue(server.pool, { recipes, articles: [] })
  const fetchPage = async (previous?: { nextCursor: string; importId?: string }) =>
    (
      await client
        .get('/recipes')
        .query({ since: previous?.nextCursor, importId: previous?.importId })
    ).body
  await importRecipes(initialRecipes)
  return { importRecipes, fetchPage }
}

describe('GET /recipes', () => {
  it('returns a page that matches openapi.json', async () => {
    const { fetchPage } = await startServerWithRecipes([buildRecipe()])

    expect(findSchemaErrors('RecipePage', await fetchPage())).toEqual([])
  })

  it('prefixes the image path with PUBLIC_URL', async () => {
    const { fetchPage } = await startServerWithRecipes([
      buildRecipe({ imagePath: 'images/a.webp' }),
    ])

    expect((await fetchPage()).items[0].imageUrl).toBe('https://api.example.com/images/a.webp')
  })

  it('splits the catalogue into pages of 200', async () => {
    const recipes = Array.from({ length: 201 }, (_, index) =>
      buildRecipe({ id: `recipe-${index}` }),
    )
    const { fetchPage } = await startServerWithRecipes(recipes)

    const firstPage = await fetchPage()
    const secondPage = await fetchPage(firstPage)

    expect([firstPage, secondPage]).toMatchObject([
      { items: { length: 200 }, hasMore: true, remainingCount: 1 },
      { items: { length: 1 }, hasMore: false, remainingCount: 0 },
    ])
  })

  it('returns only the recipes that changed after the cursor', async () => {
    const { fetchPage, importRecipes } = await startServerWithRecipes([
      buildRecipe({ id: 'a' }),
      buildRecipe({ id: 'b' }),
    ])
    const firstPage = await fetchPage()

    await importRecipes([buildRecipe({ id: 'a' }), buildRecipe({ id: 'b', title: 'Changed' })])

    expect((await fetchPage(firstPage)).items).toMatchObject([{ id: 'b', title: 'Changed' }])
  })

  it('returns no change after an identical import', async () => {
    const { fetchPage, importRecipes } = await startServerWithRecipes([buildRecipe()])
    const firstPage = await fetchPage()

    await importRecipes([buildRecipe()])

    expect(await fetchPage(firstPage)).toEqual({ ...firstPage, items: [] })
  })

  it('reports a removed recipe as withdrawn', async () => {
    const { fetchPage, importRecipes } = await startServerWithRecipes([buildRecipe({ id: 'a' })])
    const firstPage = await fetchPage()

    await importRecipes([])

    expect(await fetchPage(firstPage)).toMatchObject({ items: [], withdrawnIds: ['a'] })
  })

  it('publishes a withdrawn recipe again when it returns', async () => {
    const { fetchPage, importRecipes } = await startServerWithRecipes([buildRecipe({ id: 'a' })])
    await importRecipes([])
    const firstPage = await fetchPage()

    await importRecipes([buildRecipe({ id: 'a' })])

    expect((await fetchPage(firstPage)).items).toMatchObject([{ id: 'a' }])
  })

  it('starts from the beginning when the import id is unknown', async () => {
    const { fetchPage } = await startServerWithRecipes([buildRecipe({ id: 'a' })])

    const page = await fetchPage({ nextCursor: '999', importId: randomUUID() })

    expect(page).toMatchObject({ isReset: true, items: [{ id: 'a' }] })
  })

  it('gives each of several concurrent imports its own version', async () => {
    const { fetchPage, importRecipes } = await startServerWithRecipes([])

    await Promise.all(['A', 'B', 'C', 'D'].map((title) => importRecipes([buildRecipe({ title })])))

    expect((await fetchPage()).nextCursor).toBe('4')
  })

  it.each(['-1', 'abc', '2147483648'])('rejects since=%s', async (nextCursor) => {
    const { fetchPage } = await startServerWithRecipes([])

    expect((await fetchPage({ nextCursor })).code).toBe('invalid_request')
  })
})

describe('GET /images', () => {
  it('serves an image without a token and with an immutable cache header', async () => {
    const { http } = await startTestServer()
    const [fileName] = readdirSync(`${CONTENT_DIRECTORY}/images`)

    const response = await http.get(`/images/${fileName}`)

    expect(response.headers['cache-control']).toBe('public, max-age=31536000, immutable')
  })
})
