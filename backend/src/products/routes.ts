import { Router } from 'express'
import { requireSession } from '../auth/requireSession.js'
import type { Dependencies } from '../dependencies.js'
import { HttpError } from '../http/errors.js'
import { getEnergyKcal } from './energy.js'
import { findProduct } from './repository.js'
import { productParamsSchema, type Product, type StoredProduct } from './schemas.js'
import { getGrade } from './scoring.js'

function buildProductResponse(product: StoredProduct): Product {
  const { barcode, name, brand, category, basis } = product
  const { carbsG, sugarsG, fibreG, fatG, satFatG, proteinG, saltG } = product
  const kcal = getEnergyKcal(product)
  return {
    barcode,
    name,
    brand,
    category,
    basis,
    per100g: { kcal, carbsG, sugarsG, fibreG, fatG, satFatG, proteinG, saltG },
    grade: getGrade(product) ?? undefined,
  }
}

export function createProductRouter({ pool }: Dependencies): Router {
  const router = Router()

  router.get('/products/:barcode', async (request, response) => {
    await requireSession(pool, request)
    const { barcode } = productParamsSchema.parse(request.params)
    const product = await findProduct(pool, barcode)
    if (!product) throw new HttpError('not_found', 'No product has this barcode')
    response.json(buildProductResponse(product))
  })

  return router
}
