import { type Batter, createBatter } from '../dish/blends.js'
import {
  type Component,
  type Dish,
  GARNISH_ROLES,
  omitComponents,
  omitRoles,
  selectFilling,
} from '../dish/Dish.js'
import { createEllipse, createSector } from '../math/regions.js'
import { getLength, TAU } from '../math/scalar.js'
import { drawGarnish } from '../scene/garnish.js'
import { drawMixture, fitBatches } from '../scene/mixture.js'
import { scatterBatches } from '../scene/scatter.js'
import {
  drawBowl,
  type DrawingContext,
  drawLiquidFill,
  drawPlate,
  drawSkillet,
  FOOD_RADIUS,
  type TableSetting,
} from '../scene/serveware.js'
import { drawSidesBehind, groupSides } from '../scene/sides.js'
import { createBake } from '../shapes/bakes.js'

const OPEN_OMELETTE_PATTERN =
  /frittata|tortilla|kuku|spanish|eggah|baked|quiche|clafoutis|tart|open/
const CUSTARD_PATTERN = /steamed|chawanmushi/
const FOLDED_RADIUS = 212
const SURFACE = { roughness: 0.4, gloss: 0.5, heatSource: 'oven' } as const

function drawCustard(
  context: DrawingContext,
  dish: Dish,
  batter: Batter,
  filling: readonly Component[],
): TableSetting {
  drawBowl(context)
  const canvas = drawLiquidFill(context.canvas, batter, 'broth')
  drawMixture(canvas, filling, createEllipse(150), { coverage: 0.7, sinkRatio: 0.2 })
  drawGarnish(canvas, dish, createEllipse(160))
  return { utensil: 'spoon' }
}

/** A frittata with one slice drawn out. */
function drawOpenOmelette(
  context: DrawingContext,
  dish: Dish,
  batter: Batter,
  filling: readonly Component[],
): TableSetting {
  const isInPan = context.canvas.random.getBoolean()
  if (isInPan) drawSkillet(context)
  else drawPlate(context)
  const disc = createEllipse(isInPan ? FOOD_RADIUS : FOOD_RADIUS - 18)
  const getCutInset = (x: number, y: number) => x * 0.44 - Math.abs(y) * 0.9
  const canvas = context.canvas.rotateRandomly()
  for (const isSlice of [false, true]) {
    const getInset = (x: number, y: number) =>
      Math.min(disc.getInset(x, y), getCutInset(x, y) * (isSlice ? 1 : -1))
    const partCanvas = canvas.moveTo({ x: isSlice ? 22 : -4 })
    const shape = createBake(
      {
        ...batter,
        ...SURFACE,
        outline: { ...disc, getInset },
        thickness: 24,
        bevel: 12,
        browning: 0.7,
      },
      canvas.random,
    )
    partCanvas.place(shape, { elevation: 24, depicts: batter.components })
    const region = isSlice
      ? createSector(-0.36, 0.36, 50, disc.extentX - 8)
      : createSector(0.55, TAU - 0.55, 20, disc.extentX - 8)
    scatterBatches(
      partCanvas.clipTo({ getInset }),
      fitBatches(filling, region.area * 0.48),
      region,
      { sinkRatio: 0.45 },
    )
  }
  drawGarnish(canvas, dish, createEllipse(195))
  return isInPan ? {} : { utensil: 'fork' }
}

/** The upper half is narrower than the lower one, so that the filling shows between them. */
function drawFoldedOmelette(
  context: DrawingContext,
  dish: Dish,
  batter: Batter,
  filling: readonly Component[],
): TableSetting {
  drawPlate(context)
  const sides = groupSides(omitComponents(omitRoles(dish.pieces, ...GARNISH_ROLES), filling))
  const canvas = drawSidesBehind(context, sides, 14).moveTo({ y: sides.length > 0 ? 0 : -70 })
  const drawHalf = (radius: number, thickness: number, depthRatio: number) => {
    const getInset = (x: number, y: number) =>
      Math.min(radius - getLength(x, y / depthRatio), y + 18 - (x * x) / 3000)
    const outline = { extentX: radius, extentY: radius, getInset }
    const shape = createBake(
      { ...batter, ...SURFACE, outline, thickness, bevel: thickness * 1.4, browning: 0.55 },
      canvas.random,
    )
    canvas.place(shape, { depicts: batter.components })
  }
  drawHalf(FOLDED_RADIUS, 8, 0.98)
  const openingRegion = createSector(0.15, Math.PI - 0.15, 135, FOLDED_RADIUS)
  scatterBatches(canvas, fitBatches(filling, openingRegion.area * 1.5, 0.8), openingRegion, {
    scale: 0.8,
  })
  drawHalf(FOLDED_RADIUS - 8, 24, 0.7)
  drawGarnish(canvas.moveTo({ y: 62 }), dish, createEllipse(150, 70))
  return { utensil: 'fork' }
}

export function drawOmeletteLayout(context: DrawingContext, dish: Dish): TableSetting {
  const batter = createBatter(dish.blended)
  const filling = selectFilling(dish.pieces).filter(({ isCooked }) => isCooked)
  if (CUSTARD_PATTERN.test(dish.title)) return drawCustard(context, dish, batter, filling)
  const isFolded = /fold|roll/.test(dish.method) && !OPEN_OMELETTE_PATTERN.test(dish.title)
  return (isFolded ? drawFoldedOmelette : drawOpenOmelette)(context, dish, batter, filling)
}
