import { createBlend } from '../dish/blends.js'
import { type Dish, omitRoles, selectRoles } from '../dish/Dish.js'
import { createEllipse } from '../math/regions.js'
import { drawGarnish, drawSpiceDust } from '../scene/garnish.js'
import { drawLiquid } from '../scene/liquid.js'
import { fitBatches } from '../scene/mixture.js'
import { scatterBatches } from '../scene/scatter.js'
import type { DrawingContext, TableSetting } from '../scene/serveware.js'
import { createStick } from '../shapes/tableware.js'
import { createGlassWall, GLASS_HEIGHT, GLASS_RIM_RADIUS } from '../shapes/vessels.js'

const GLASS_Y = -92

/** A glass with a straw. The fruit that went into the drink lies around it. */
export function drawSmoothieLayout({ canvas, theme }: DrawingContext, dish: Dish): TableSetting {
  const { random } = canvas
  const drink = createBlend([...dish.blended, ...selectRoles(dish.pieces, 'cream')])
  const produce = selectRoles(
    [...dish.pieces, ...dish.blended],
    'fruit',
    'vegetable',
    'leaf',
    'topping',
    'herb',
  ).map((component) => ({ ...component, isBrowned: false }))
  for (const side of [-1, 1]) {
    const heapCanvas = canvas.moveTo({ x: side * 232, y: 105 + side * random.getJitter(70) })
    scatterBatches(
      heapCanvas,
      fitBatches(produce, 26000, 1.2).map((batch) => ({
        ...batch,
        count: Math.min(batch.count, 24),
      })),
      createEllipse(92, 125),
      { scale: 1.2 },
    )
  }

  const glassCanvas = canvas.moveTo({ y: GLASS_Y })
  glassCanvas.place(createGlassWall(drink.color), { elevation: 0 })
  const surface = createEllipse(GLASS_RIM_RADIUS - 13, (GLASS_RIM_RADIUS - 13) * 0.85)
  drawLiquid(glassCanvas, drink, {
    outline: surface,
    consistency: 'smooth',
    elevation: GLASS_HEIGHT - 12,
  })
  const topCanvas = glassCanvas.moveTo({ x: -28, y: 14 })
  drawSpiceDust(topCanvas, dish, createEllipse(95, 60))
  const [fruit] = selectRoles(produce, 'fruit')
  if (fruit)
    scatterBatches(topCanvas, [{ component: fruit, count: 3 }], createEllipse(62), {
      sinkRatio: 0.15,
    })
  drawGarnish(
    topCanvas,
    { ...dish, pieces: omitRoles(dish.pieces, 'cream') },
    createEllipse(90, 70),
  )
  glassCanvas.place(createStick(120, 11, theme.napkinColor), {
    x: 150,
    y: -110,
    angle: -0.75,
    elevation: GLASS_HEIGHT + 4,
  })
  return { isWide: true }
}
