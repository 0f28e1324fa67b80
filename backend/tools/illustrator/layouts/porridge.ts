import { type Dish, selectRoles } from '../dish/Dish.js'
import type { Setting, Stage } from '../scene/serveware.js'
import { drawBreakfastBowl } from './parts/breakfastBowl.js'
import { drawSoupLayout } from './soup.js'

export function drawPorridgeLayout(stage: Stage, dish: Dish): Setting {
  if (!dish.isSweet && selectRoles(dish.pieces, 'vegetable').length > 2)
    return drawSoupLayout(stage, dish)
  return drawBreakfastBowl(stage, dish, selectRoles(dish.pieces, 'grain'), 'oats')
}
