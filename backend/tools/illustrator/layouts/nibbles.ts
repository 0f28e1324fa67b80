import { getPieceForm } from '../appearance/pieceForms.js'
import { createBlend } from '../dish/blends.js'
import { type Component, type Dish, findHeaviest, omitRoles, selectRoles } from '../dish/Dish.js'
import { createEllipse, createSector } from '../math/regions.js'
import { drawGarnish } from '../scene/garnish.js'
import { drawMixture } from '../scene/mixture.js'
import { scatterBatches } from '../scene/scatter.js'
import { drawBowl, type DrawingContext, type TableSetting } from '../scene/serveware.js'

const BOWL_RADIUS = 240

/** A small bowl, seen close up, of roasted or dressed pieces. */
export function drawNibblesLayout(context: DrawingContext, dish: Dish): TableSetting {
  const { canvas } = context
  const solids = omitRoles(dish.pieces, 'herb', 'citrus', 'cream')
  const isRoasted = /roast|bake|toast|fry|grill/.test(dish.method)
  const pieces = (solids.length > 0 ? solids : [dish.firstComponent]).map((piece): Component => ({
    ...piece,
    role: piece.role === 'egg' ? 'egg' : 'vegetable',
    form: piece.role === 'leaf' ? 'ruffledLeaf' : piece.form,
    area: piece.area * 12,
    isBrowned: isRoasted && piece.role !== 'topping' && piece.name !== 'popcorn kernels',
  }))
  const sauce = createBlend(dish.blended)

  drawBowl(context, BOWL_RADIUS)
  drawMixture(
    canvas.clipTo(createEllipse(BOWL_RADIUS - 6)),
    pieces,
    createEllipse(BOWL_RADIUS - 30),
    { sauce, coverage: 2.3, scale: 1.35 },
  )
  drawGarnish(canvas, { ...dish, pieces: selectRoles(dish.pieces, 'herb') }, createEllipse(160))
  const scatteredPiece = findHeaviest(selectRoles(pieces, 'vegetable'))
  if (scatteredPiece) {
    const count = getPieceForm(scatteredPiece.form).footprint > 20 ? 2 : 7
    scatterBatches(
      canvas,
      [{ component: scatteredPiece, count }],
      createSector(0.1, 0.75, BOWL_RADIUS + 40, BOWL_RADIUS + 130),
      { sauce, scale: 1.35 },
    )
  }
  return {}
}
