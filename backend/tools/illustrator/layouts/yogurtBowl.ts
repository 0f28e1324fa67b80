import type { Dish } from '../dish/Dish.js'
import type { DrawingContext, TableSetting } from '../scene/serveware.js'
import { drawBreakfastBowl } from './parts/breakfastBowl.js'

export function drawYogurtBowlLayout(context: DrawingContext, dish: Dish): TableSetting {
  const hasBlended = (pattern: RegExp) => dish.blended.some(({ name }) => pattern.test(name))
  const consistency = hasBlended(/oats|cottage/)
    ? 'oats'
    : hasBlended(/chia/)
      ? 'seeded'
      : 'whipped'
  return drawBreakfastBowl(
    context,
    dish,
    dish.pieces.filter(({ role, grams }) => role === 'cream' && grams > 40),
    consistency,
  )
}
