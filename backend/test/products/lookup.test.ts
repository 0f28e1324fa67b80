import { readFileSync } from 'node:fs'
import { describe, expect, it } from 'vitest'
import { findSchemaErrors } from '../harness/openApi.js'
import { startTestServer } from '../harness/testServer.js'
import { BARCODE, buildCsv, importCsv, type RowOverrides } from './builders.js'

const DEV_PRODUCTS_URL = new URL('../../dev/fixtures/products.csv', import.meta.url)

async function lookUpImportedRow(row: RowOverrides, barcode = BARCODE) {
  const server = await startTestServer()
  await importCsv(server.pool, buildCsv(row))
  return (await server.signIn()).get(`/products/${barcode}`)
}

describe('GET /products/{barcode}', () => {
  it('serves the hazelnut spread of the dev data', async () => {
    const server = await startTestServer()
    await importCsv(server.pool, readFileSync(DEV_PRODUCTS_URL))

    const { body } = await (await server.signIn()).get('/products/3017620422003')

    expect(body).toEqual({
      barcode: '3017620422003',
      name: 'Hazelnut spread',
      brand: null,
      category: 'general',
      basis: 'as_sold',
      per100g: {
        kcal: 539,
        carbsG: 57.5,
        sugarsG: 56.3,
        fibreG: 0,
        fatG: 30.9,
        satFatG: 10.6,
        proteinG: 6.3,
        saltG: 0.11,
      },
      grade: 'E',
    })
  })

  it.each([
    ['a computed grade', {}],
    ['no category', { category: '', grade: 'B' }],
    ['no grade', { sugars_g: '' }],
  ])('matches openapi.json for a product with %s', async (_name, row) => {
    expect(findSchemaErrors('Product', (await lookUpImportedRow(row)).body)).toEqual([])
  })

  it('finds a 12-digit import by its 13-digit barcode', async () => {
    const { body } = await lookUpImportedRow({ barcode: '036000291452' }, '0036000291452')

    expect(body.barcode).toBe('0036000291452')
  })

  it('finds an 8-digit barcode', async () => {
    expect((await lookUpImportedRow({ barcode: '20012342' }, '20012342')).status).toBe(200)
  })

  it('serves an empty nutrient as null', async () => {
    expect((await lookUpImportedRow({ fibre_g: '' })).body.per100g.fibreG).toBeNull()
  })

  it('derives kcal when only kJ is given', async () => {
    expect((await lookUpImportedRow({ kcal: '', energy_kj: '1560' })).body.per100g.kcal).toBe(373)
  })

  it("serves the partner's grade in place of the computed one", async () => {
    expect((await lookUpImportedRow({ grade: 'D' })).body.grade).toBe('D')
  })

  it('omits the grade when a required input is missing', async () => {
    expect((await lookUpImportedRow({ salt_g: '' })).body).not.toHaveProperty('grade')
  })

  it('answers 404 for an unknown barcode', async () => {
    expect(await lookUpImportedRow({}, '20012342')).toMatchObject({
      status: 404,
      body: { code: 'not_found' },
    })
  })

  it.each(['1234567', '036000291452', '30176204220030', 'abcdefgh', '12345678%00', '%E0%A4%A'])(
    'answers 400 for the barcode %s',
    async (barcode) => {
      expect(await lookUpImportedRow({}, barcode)).toMatchObject({
        status: 400,
        body: { code: 'invalid_request' },
      })
    },
  )

  it('answers 401 without a token', async () => {
    const server = await startTestServer()

    expect((await server.http.get(`/products/${BARCODE}`)).status).toBe(401)
  })

  it('answers 401 once another instance has revoked the token', async () => {
    const first = await startTestServer()
    const second = await startTestServer({ databaseUrl: first.databaseUrl })
    const { token } = (await first.verifyCode(await first.receiveCode())).body
    const lookUp = () => first.http.get(`/products/${BARCODE}`).auth(token, { type: 'bearer' })
    await lookUp().expect(404)

    await second.http.post('/auth/logout').auth(token, { type: 'bearer' })

    expect((await lookUp()).status).toBe(401)
  })
})
