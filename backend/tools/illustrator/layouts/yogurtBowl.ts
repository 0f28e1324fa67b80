import type { Dish } from '../dish/Dish.js'
import type { Setting, Stage } from '../scene/serveware.js'
import { drawBreakfastBowl } from './parts/breakfastBowl.js'

export function drawYogurtBowlLayout(stage: Stage, dish: Dish): Setting {
  const hasBlended = (pattern: RegExp) => dish.blended.some(({ name }) => pattern.test(name))
  const consistency = hasBlended(/oats|cottage/)
    ? 'oats'
    : hasBlended(/chia/)
      ? 'seeded'
      : 'whipped'
  return drawBreakfastBowl(
    stage,
    dish,
    dish.pieces.filter(({ role, grams }) => role === 'cream' && grams > 40),
    consistency,
  )
}
