import type { Appearance, AppearanceTable, Role } from './Appearance.js'
import { CITRUS, FRUITS } from './fruits.js'
import { EGGS, PROTEINS } from './proteins.js'
import { PULSES } from './pulses.js'
import { CREAMS, LIQUIDS } from './sauces.js'
import { SEASONINGS } from './seasonings.js'
import { BREADS, FLOURS, GRAINS, NOODLES, STARCH_PIECES } from './starches.js'
import { TOPPINGS } from './toppings.js'
import { HERBS, LEAVES, VEGETABLES } from './vegetables.js'

const TABLES_BY_ROLE: readonly (readonly [Role, AppearanceTable])[] = [
  ['protein', PROTEINS],
  ['egg', EGGS],
  ['vegetable', VEGETABLES],
  ['leaf', LEAVES],
  ['herb', HERBS],
  ['fruit', FRUITS],
  ['citrus', CITRUS],
  ['pulse', PULSES],
  ['starch', STARCH_PIECES],
  ['grain', GRAINS],
  ['noodle', NOODLES],
  ['bread', BREADS],
  ['flour', FLOURS],
  ['topping', TOPPINGS],
  ['cream', CREAMS],
  ['liquid', LIQUIDS],
  ['seasoning', SEASONINGS],
]

export function findAppearance(ingredientName: string): (Appearance & { role: Role }) | undefined {
  for (const [role, table] of TABLES_BY_ROLE) {
    const appearance = table[ingredientName]
    if (appearance) return { ...appearance, role }
  }
  return undefined
}
