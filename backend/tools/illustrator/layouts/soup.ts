import { createBlend } from '../dish/blends.js'
import {
  type Dish,
  omitComponents,
  omitRoles,
  selectFilling,
  selectRoles,
  sumGrams,
} from '../dish/Dish.js'
import { createEllipse } from '../math/regions.js'
import { drawDrizzle, drawGarnish, drawPureeGarnish, drawSpiceDust } from '../scene/garnish.js'
import { drawMixture } from '../scene/mixture.js'
import {
  drawBowl,
  type DrawingContext,
  drawLiquidFill,
  FOOD_RADIUS,
  type TableSetting,
} from '../scene/serveware.js'
import { drawSimmeredPieces } from './parts/simmeredPieces.js'

const MIN_PUREE_GRAMS = 70

export function drawSoupLayout(context: DrawingContext, dish: Dish): TableSetting {
  const filling = selectFilling(dish.pieces)
  const liquid = createBlend(dish.blended, filling)
  const isPuree =
    sumGrams(omitRoles(dish.blended, 'liquid', 'seasoning', 'citrus')) >= MIN_PUREE_GRAMS
  const hasFewPieces = sumGrams(filling) < 110

  drawBowl(context)
  const canvas = drawLiquidFill(
    context.canvas,
    liquid,
    isPuree ? 'smooth' : 'broth',
  ).rotateRandomly()
  if (isPuree && hasFewPieces) {
    const creams = selectRoles(dish.pieces, 'cream')
    const oils = dish.blended.filter(({ name }) => name.endsWith(' oil'))
    const drizzle = creams.length > 0 ? creams : oils
    if (drizzle.length > 0) drawDrizzle(canvas, createBlend(drizzle), createEllipse(205), 'spiral')
    const topCanvas = canvas.moveTo({ x: 45 })
    drawSpiceDust(canvas.moveTo({ x: -70, angle: 1.4 }), dish, createEllipse(120, 50))
    drawPureeGarnish(topCanvas, dish)
    drawMixture(topCanvas, filling, createEllipse(115, 150), { coverage: 0.9 })
    drawGarnish(
      topCanvas,
      { ...dish, pieces: omitComponents(dish.pieces, creams) },
      createEllipse(130, 165),
      1.15,
    )
  } else {
    drawSimmeredPieces(
      canvas,
      filling,
      liquid,
      createEllipse(FOOD_RADIUS - 6),
      isPuree ? 0.55 : 0.8,
    )
    drawGarnish(canvas, dish, createEllipse(175))
  }
  return { utensil: selectRoles(filling, 'noodle').length > 0 ? 'chopsticks' : 'spoon' }
}
