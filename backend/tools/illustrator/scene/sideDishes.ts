import { createBlend } from '../dish/blends.js'
import { type Dish, omitComponents, omitRoles, selectRoles, STARCH_ROLES } from '../dish/Dish.js'
import { createEllipse } from '../math/regions.js'
import type { Canvas } from './Canvas.js'
import { type DrawingContext, drawPlate, drawRamekin } from './serveware.js'
import { createMixedSide, createSingleSide, type Side } from './sides.js'
import type { NapkinSide } from './table.js'

/** A lighter ingredient does not get a dish of its own. */
const MIN_SIDE_DISH_GRAMS = 9
const SIDE_DISH_RADIUS = 132

/** What the layout did not draw is served in dishes beside it, so nothing is dropped. */
export function listSideDishes(dishCanvas: Canvas, dish: Dish): Side[] {
  const pieces = omitRoles(
    dishCanvas.selectUndrawn([...dish.pieces, ...dish.sideSalad]),
    'citrus',
  ).filter(({ grams }) => grams >= MIN_SIDE_DISH_GRAMS)
  const starches = selectRoles(pieces, ...STARCH_ROLES)
  const creams = selectRoles(pieces, 'cream')
  const others = omitComponents(pieces, [...starches, ...creams])
  const sauce = createBlend([...creams, ...dishCanvas.selectUndrawn(dish.blended)])
  const hasSauce = creams.length > 0 || sauce.grams >= MIN_SIDE_DISH_GRAMS
  const drawSauce = (context: DrawingContext) => drawRamekin(context, sauce, SIDE_DISH_RADIUS * 0.8)
  return [
    ...starches.map((starch) => createSingleSide(starch)),
    ...(others.length > 0 ? [createMixedSide(others)] : []),
    ...(hasSauce ? [{ area: 0, layer: 0, draw: drawSauce }] : []),
  ]
}

export function drawSideDishes(
  context: DrawingContext,
  sideDishes: readonly Side[],
  napkinSide: NapkinSide,
): void {
  sideDishes.forEach((side, index) => {
    const y = sideDishes.length === 1 ? 150 : 170 - (index * 340) / (sideDishes.length - 1)
    const canvas = context.canvas.moveTo({ x: -napkinSide * 292, y, angle: -napkinSide * 2.1 })
    drawPlate({ ...context, canvas }, SIDE_DISH_RADIUS)
    side.draw(
      { ...context, canvas: canvas.moveTo({ scale: 0.9 }) },
      createEllipse(SIDE_DISH_RADIUS - 20),
    )
  })
}
