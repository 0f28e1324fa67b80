import { type Dish, selectRoles } from '../dish/Dish.js'
import type { DrawingContext, TableSetting } from '../scene/serveware.js'
import { drawBreakfastBowl } from './parts/breakfastBowl.js'
import { drawSoupLayout } from './soup.js'

export function drawPorridgeLayout(context: DrawingContext, dish: Dish): TableSetting {
  if (!dish.isSweet && selectRoles(dish.pieces, 'vegetable').length > 2)
    return drawSoupLayout(context, dish)
  return drawBreakfastBowl(context, dish, selectRoles(dish.pieces, 'grain'), 'oats')
}
