import { getPieceForm } from '../appearance/pieceForms.js'
import { createBlend } from '../dish/blends.js'
import {
  type Component,
  type Dish,
  omitComponents,
  selectFilling,
  selectRoles,
  sumGrams,
} from '../dish/Dish.js'
import { createEllipse } from '../math/regions.js'
import { drawCitrus, drawGarnish } from '../scene/garnish.js'
import { drawMixture } from '../scene/mixture.js'
import { drawPiece } from '../scene/scatter.js'
import {
  drawBakingDish,
  type DrawingContext,
  drawLiquidFill,
  type TableSetting,
} from '../scene/serveware.js'
import { applyWholeForm } from '../scene/sides.js'

const MIN_SAUCE_GRAMS = 60
const MIN_WHOLE_FOOTPRINT = 60

export function drawTraybakeLayout(context: DrawingContext, dish: Dish): TableSetting {
  const filling = selectFilling(dish.pieces)
  const wholePieces = selectRoles(filling, 'protein')
    .map(applyWholeForm)
    .map((protein): Component =>
      protein.form === 'carvedMeat' ? { ...protein, form: 'thigh' } : protein,
    )
    .filter(({ form }) => getPieceForm(form).footprint >= MIN_WHOLE_FOOTPRINT)
  const sauce = createBlend(dish.blended)
  const isSauced = sumGrams(selectRoles(dish.blended, 'liquid')) >= MIN_SAUCE_GRAMS

  const outline = drawBakingDish(context)
  const canvas = isSauced
    ? drawLiquidFill(context.canvas, sauce, 'sauce', outline)
    : context.canvas.clipTo(outline)
  drawMixture(canvas, omitComponents(filling, wholePieces), outline, {
    sauce,
    coverage: isSauced ? 1.2 : 1.8,
    scale: 1.15,
  })
  for (const protein of wholePieces) {
    const count = getPieceForm(protein.form).footprint > 75 ? 2 : 3
    for (let index = 0; index < count; index++) {
      const x = ((index - (count - 1) / 2) * 490) / count
      const y = (index % 2 === 0 ? -1 : 1) * (count === 2 ? 12 : 52)
      drawPiece(canvas, protein, {
        x,
        y,
        angle: 1.2 + canvas.random.getJitter(0.25),
        sauce,
        tilt: 0,
        scale: 1.08,
      })
    }
  }
  drawCitrus(canvas.moveTo({ x: 10, y: 150 }), dish)
  drawGarnish(canvas, dish, createEllipse(270, 190), 1.1)
  return { isWide: true }
}
