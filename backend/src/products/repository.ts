import type { Queryable } from '../database/pool.js'
import type { StoredProduct } from './schemas.js'

export async function findProduct(
  database: Queryable,
  barcode: string,
): Promise<StoredProduct | null> {
  const { rows } = await database.query<StoredProduct>({
    name: 'find-product',
    text: `SELECT barcode, name, brand, category, basis, partner_grade AS "partnerGrade",
                  energy_kj AS "energyKj", kcal, carbs_g AS "carbsG", sugars_g AS "sugarsG",
                  fibre_g AS "fibreG", fat_g AS "fatG", sat_fat_g AS "satFatG",
                  protein_g AS "proteinG", salt_g AS "saltG",
                  fruit_veg_legume_percent AS "fruitVegLegumePercent",
                  has_sweetener AS "hasSweetener"
           FROM products WHERE barcode = $1`,
    values: [barcode],
  })
  return rows[0] ?? null
}
