import { type Dish, omitRoles, selectFilling, sumGrams } from '../dish/Dish.js'
import { createEllipse } from '../math/regions.js'
import { clamp } from '../math/scalar.js'
import { drawGarnish } from '../scene/garnish.js'
import { drawMixture } from '../scene/mixture.js'
import { type DrawingContext, drawPlateOrBoard, type TableSetting } from '../scene/serveware.js'
import { createFlatbread } from '../shapes/breads.js'
import { drawBreadFilling, findBreadBase } from './parts/breadBase.js'

/** The radius of a flatbread of REFERENCE_GRAMS; its area follows its weight. */
const REFERENCE_RADIUS = 225
const REFERENCE_GRAMS = 55
/** These enclose their filling, and are drawn with the top partly open. */
const FOLDED_PATTERN = /quesadilla|g[oö]zleme|bolani|empanada|calzone|piadina/

export function drawFlatbreadLayout(context: DrawingContext, dish: Dish): TableSetting {
  const base = findBreadBase(dish)
  const radius = clamp(
    REFERENCE_RADIUS * Math.sqrt(sumGrams(base.components) / REFERENCE_GRAMS),
    200,
    240,
  )
  const setting = drawPlateOrBoard(context)
  const aspect = context.canvas.random.pickItem([1, 1, 1.1])
  const outline = createEllipse(radius * aspect, radius / aspect)
  const canvas = context.canvas.rotateRandomly(0.25)
  canvas.place(createFlatbread(base.palette, outline, 12, canvas.random), {
    depicts: base.components,
  })

  const toppingOutline = createEllipse(outline.extentX - 30, outline.extentY - 30)
  // Yogurt in the dough or served with a dosa is not spread over it like a pizza sauce.
  const isSpread =
    sumGrams(omitRoles(base.spread.components, 'cream', 'seasoning', 'herb', 'citrus')) >= 20 ||
    /spread/.test(dish.method)
  if (isSpread) {
    drawBreadFilling(canvas, base, toppingOutline, 1, 0.92)
  } else {
    const occupied = drawMixture(canvas, selectFilling(base.topping.pieces), toppingOutline, {
      coverage: 0.75,
      scale: 0.9,
    })
    drawGarnish(canvas, base.topping, toppingOutline, 1, occupied)
  }
  if (FOLDED_PATTERN.test(dish.title)) {
    const getInset = (x: number, y: number) => Math.min(outline.getInset(x, y), y + radius * 0.2)
    canvas.place(createFlatbread(base.palette, { ...outline, getInset }, 10, canvas.random), {
      angle: 0.4,
    })
  }
  return setting
}
