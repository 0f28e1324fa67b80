import { describe, expect, it } from 'vitest'
import { importCatalogue } from '../../src/catalogue/importRepository.js'
import { buildArticle } from '../harness/builders.js'
import { findSchemaErrors } from '../harness/openApi.js'
import { startTestServer } from '../harness/testServer.js'

describe('GET /articles', () => {
  it('returns a page that matches openapi.json', async () => {
    const server = await startTestServer()
    await importCatalogue(server.pool, { recipes: [], articles: [buildArticle()] })

    const response = await (await server.signIn()).get('/articles')

    expect(findSchemaErrors('ArticlePage', response.body)).toEqual([])
  })

  it('returns only the articles updated after the ISO cursor', async () => {
    const server = await startTestServer()
    const client = await server.signIn()
    await importCatalogue(server.pool, { recipes: [], articles: [buildArticle({ id: 'a' })] })
    const since = (await client.get('/articles')).body.nextCursor

    await importCatalogue(server.pool, {
      recipes: [],
      articles: [buildArticle({ id: 'a' }), buildArticle({ id: 'b' })],
    })

    expect((await client.get('/articles').query({ since })).body.items).toMatchObject([{ id: 'b' }])
  })

  it('rejects a cursor that is not an ISO instant', async () => {
    const client = await (await startTestServer()).signIn()

    expect((await client.get('/articles?since=yesterday')).status).toBe(400)
  })
})
