import type { Product } from '@steadyfork/api-client'
import type { ProductNutrition, ScannedProduct } from '../../src'
import { NOW } from './builders'

export const BARCODE = '2000000000015'

/** Every nutrient is 0 unless overridden. */
export function buildProductNutrition(overrides: Partial<ProductNutrition> = {}): ProductNutrition {
  return {
    kcal: 0,
    carbsG: 0,
    sugarsG: 0,
    fibreG: 0,
    fatG: 0,
    satFatG: 0,
    proteinG: 0,
    saltG: 0,
    ...overrides,
  }
}

export function buildProduct(overrides: Partial<Product> = {}): Product {
  return {
    barcode: BARCODE,
    name: 'Rolled oats',
    brand: null,
    category: 'general',
    basis: 'as_sold',
    per100g: buildProductNutrition(),
    grade: 'A',
    ...overrides,
  }
}

export function buildScannedProduct(overrides: Partial<ScannedProduct> = {}): ScannedProduct {
  return {
    barcode: BARCODE,
    name: 'Rolled oats',
    brand: null,
    grade: 'A',
    gradeSource: 'server',
    isDrink: false,
    isPrepared: false,
    isManual: false,
    per100g: buildProductNutrition(),
    scannedAt: NOW,
    ...overrides,
  }
}
