import { getPieceForm } from '../appearance/pieceForms.js'
import { createBlend } from '../dish/blends.js'
import {
  type Component,
  type Dish,
  omitComponents,
  selectFilling,
  selectRoles,
  STARCH_ROLES,
  sumGrams,
} from '../dish/Dish.js'
import { createEllipse } from '../math/regions.js'
import { TAU } from '../math/scalar.js'
import { drawGarnish, drawSpiceDust } from '../scene/garnish.js'
import { drawMixture } from '../scene/mixture.js'
import { drawBoard, drawRamekin, type Setting, type Stage } from '../scene/serveware.js'
import { createSingleSide, drawSides, type Ring } from '../scene/sides.js'

const MIN_DIPPER_GRAMS = 9
const BOARD_RING: Ring = { radiusX: 250, radiusY: 185, halfWidth: 88, fromAngle: 0, toAngle: TAU }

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

export function drawDipLayout(stage: Stage, dish: Dish): Setting {
  const { canvas } = stage
  const dippers = dish.pieces.filter(isDipper)
  const creams = selectRoles(dish.pieces, 'cream')
  const toppings = omitComponents(selectFilling(dish.pieces), dippers)
  const dip = createBlend([...dish.blended, ...creams], toppings)
  const radius = dippers.length > 0 ? 172 : 268

  if (dippers.length > 0) {
    drawBoard(stage)
    // Each dipper lies on both sides of the bowl when there are too few to surround it.
    const sides = dippers.map((dipper) =>
      createSingleSide({
        ...cutDipper(dipper),
        area: Math.max(dipper.area, STARCH_ROLES.includes(dipper.role) ? 0 : 34000),
      }),
    )
    const halves =
      dippers.length < 3
        ? [sides, sides]
        : [sides.filter((_, index) => index % 2 === 0), sides.filter((_, index) => index % 2 === 1)]
    halves.forEach((half, index) =>
      drawSides(stage, half, {
        ...BOARD_RING,
        fromAngle: index * Math.PI - 1.15,
        toAngle: index * Math.PI + 1.15,
      }),
    )
  }
  const hasOil = dish.blended.some(({ name }) => name === 'olive oil')
  drawRamekin(stage, dip, radius, hasOil)
  const isChunky = sumGrams(toppings) > dip.grams
  drawMixture(canvas, toppings, createEllipse(radius * (isChunky ? 0.86 : 0.45)), {
    sauce: isChunky ? dip : undefined,
    coverage: isChunky ? 2 : 0.8,
    scale: 0.8,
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
  return dippers.length > 0 ? { isWide: true } : { utensil: 'spoon' }
}
