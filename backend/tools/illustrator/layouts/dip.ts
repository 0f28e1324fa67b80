import { getPieceForm } from '../appearance/pieceForms.js'
import { createBlend } from '../dish/blends.js'
import {
  type Component,
  type Dish,
  omitComponents,
  omitRoles,
  selectFilling,
  selectRoles,
  STARCH_ROLES,
  sumGrams,
} from '../dish/Dish.js'
import { createEllipse } from '../math/regions.js'
import { drawGarnish, drawPureeGarnish, drawSpiceDust } from '../scene/garnish.js'
import { drawMixture } from '../scene/mixture.js'
import {
  drawBoard,
  type DrawingContext,
  drawRamekin,
  type TableSetting,
} from '../scene/serveware.js'
import { createSingleSide, drawSides } from '../scene/sides.js'

const MIN_DIPPER_GRAMS = 9
const MIN_DIPPER_AREA = 34000
const DIPPER_RING = { radiusX: 258, radiusY: 190, halfWidth: 84 }

/** Sticks and crackers are for dipping; anything finer is mixed into the dip or tops it. */
function isDipper({ role, grams, wholeForm, isCooked }: Component): boolean {
  if (role === 'bread') return true
  const isLarge = getPieceForm(wholeForm).footprint >= 22
  return (
    ['vegetable', 'fruit', 'leaf', 'starch'].includes(role) &&
    isLarge &&
    grams >= MIN_DIPPER_GRAMS &&
    !(isCooked && role === 'leaf')
  )
}

function cutDipper(component: Component): Component {
  const isStick = /cucumber|pepper|courgette/.test(component.name)
  return isStick ? { ...component, wholeForm: 'baton' } : component
}

/** Lays the dippers on both sides of the bowl. A lone vegetable is split between the two. */
function drawDippers(context: DrawingContext, dippers: readonly Component[]): void {
  const vegetables = omitRoles(dippers, ...STARCH_ROLES).map((dipper) => ({
    ...cutDipper(dipper),
    area: Math.max(dipper.area, MIN_DIPPER_AREA),
  }))
  const starches = omitComponents(dippers, vegetables)
  const heaps =
    dippers.length === 1
      ? [...starches, ...vegetables, ...vegetables]
      : [...starches, ...vegetables]
  for (const halfIndex of [0, 1]) {
    const sides = heaps
      .filter((_, index) => index % 2 === halfIndex)
      .map((heap) => createSingleSide(heap))
    drawSides(context, sides, {
      ...DIPPER_RING,
      fromAngle: halfIndex * Math.PI - 1.05,
      toAngle: halfIndex * Math.PI + 1.05,
    })
  }
}

export function drawDipLayout(context: DrawingContext, dish: Dish): TableSetting {
  const dippers = dish.pieces.filter(isDipper)
  const creams = selectRoles(dish.pieces, 'cream')
  const toppings = omitComponents(selectFilling(dish.pieces), dippers)
  const dip = createBlend([...dish.blended, ...creams], toppings)
  const hasDippers = dippers.length > 0
  const radius = hasDippers ? 176 : 268
  const canvas = context.canvas.moveTo({ scale: hasDippers ? 1.06 : 1 })

  if (hasDippers) {
    drawBoard({ ...context, canvas })
    drawDippers({ ...context, canvas }, dippers)
  }
  drawRamekin(
    { ...context, canvas },
    dip,
    radius,
    dish.blended.some(({ name }) => name === 'olive oil'),
  )
  const isChunky = sumGrams(toppings) > dip.grams
  drawMixture(canvas, toppings, createEllipse(radius * (isChunky ? 0.86 : 0.45)), {
    sauce: isChunky ? dip : undefined,
    coverage: isChunky ? 2 : 0.8,
    scale: 0.8,
  })
  drawPureeGarnish(canvas.moveTo({ scale: 0.62 }), {
    ...dish,
    pieces: omitComponents(dish.pieces, dippers),
  })
  drawSpiceDust(
    canvas.rotateRandomly().moveTo({ y: radius * 0.35 }),
    dish,
    createEllipse(radius * 0.5, radius * 0.2),
  )
  drawGarnish(
    canvas,
    { ...dish, pieces: omitComponents(dish.pieces, creams) },
    createEllipse(radius * 0.66),
  )
  return hasDippers ? { isWide: true } : { utensil: 'spoon' }
}
