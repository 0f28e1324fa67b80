import { createI18n } from '../../src/i18n/createI18n'
import { describeCarbs } from '../../src/screens/scanner/productText'
import { buildProductNutrition, buildScannedProduct } from '../support/productBuilders'

// i18next passes a variable named `unit` to Intl.NumberFormat, and then leaves numbers unformatted.
it('formats carbohydrate with a decimal comma in French', () => {
  const product = buildScannedProduct({ per100g: buildProductNutrition({ carbsG: 57.5 }) })

  expect(describeCarbs(createI18n('fr-FR').t, product)).toMatch(/^57,5/)
})

it('says when the carbohydrate is that of the prepared product', () => {
  const product = buildScannedProduct({ isPrepared: true })

  expect(describeCarbs(createI18n('en-GB').t, product)).toMatch(/as prepared$/)
})
