import { getPieceForm } from '../appearance/pieceForms.js'
import { type Blend, createBlend } from '../dish/blends.js'
import {
  type Component,
  type Dish,
  findHeaviest,
  GARNISH_ROLES,
  omitComponents,
  omitRoles,
  selectFilling,
  selectRoles,
  STARCH_ROLES,
  sumGrams,
} from '../dish/Dish.js'
import { createEllipse } from '../math/regions.js'
import type { Canvas } from '../scene/Canvas.js'
import { drawCitrus, drawGarnish } from '../scene/garnish.js'
import { drawLiquid } from '../scene/liquid.js'
import { drawMixture } from '../scene/mixture.js'
import { createBatch, drawFan, drawPiece } from '../scene/scatter.js'
import { type DrawingContext, drawPlate, type TableSetting } from '../scene/serveware.js'
import {
  applyWholeForm,
  createBlendSides,
  drawBakedSlices,
  drawSidesBehind,
  groupSides,
  isDough,
} from '../scene/sides.js'

const MIN_WHOLE_FOOTPRINT = 46
const POOLED_SAUCE_GRAMS = 45

function findCentrepiece(pieces: readonly Component[]): Component | undefined {
  const filling = selectFilling(pieces)
  return (
    findHeaviest(selectRoles(filling, 'protein', 'egg')) ??
    findHeaviest(
      selectRoles(filling, 'vegetable', 'pulse', 'fruit').filter(({ isInTitle }) => isInTitle),
    ) ??
    findHeaviest(omitRoles(filling, ...STARCH_ROLES))
  )
}

/** Draws a fillet, carved meat, eggs or a heap of pieces along the x axis. */
function drawCentrepiece(canvas: Canvas, component: Component, sauce?: Blend): void {
  const wholeComponent = applyWholeForm(component)
  const { footprint, fan } = getPieceForm(wholeComponent.form)
  if (fan) return drawFan(canvas, wholeComponent, 300, { sauce, scale: 1.08 })
  if (footprint < MIN_WHOLE_FOOTPRINT || wholeComponent.form === 'boiledEgg') {
    drawMixture(canvas.moveTo({ y: 14 }), [wholeComponent], createEllipse(175, 118), {
      sauce,
      coverage: 1.6,
      scale: footprint < 20 ? 1.08 : 1.25,
    })
    return
  }
  const count =
    wholeComponent.role === 'egg'
      ? createBatch(wholeComponent).count
      : footprint > 90
        ? 1
        : footprint > 60
          ? 2
          : 4
  for (let index = 0; index < count; index++) {
    const position = index - (count - 1) / 2
    const placement =
      count === 1 || wholeComponent.form === 'skinOnFillet'
        ? {
            x: position * 30,
            y: position * 84 + 8,
            angle: canvas.random.getJitter(0.1),
            scale: 1.12,
          }
        : {
            x: (position * 290) / count,
            y: 14,
            angle: 1.15 + canvas.random.getJitter(0.2),
            scale: 1.1,
          }
    drawPiece(canvas, wholeComponent, { ...placement, sauce, tilt: 0.03 })
  }
}

/** Decides what the blended ingredients of a plated dish are. */
function classifyBody(dish: Dish, body: Blend): 'pool' | 'coating' | 'centrepiece' | 'side' {
  const hasProtein = selectRoles(dish.pieces, 'protein', 'egg').some(({ grams }) => grams > 40)
  const hasBlendedProtein = sumGrams(selectRoles(body.components, 'protein')) > 40
  if (!hasProtein && (isDough(body) || hasBlendedProtein)) return 'centrepiece'
  const liquidGrams = sumGrams(selectRoles(body.components, 'liquid'))
  const isPuree =
    sumGrams(selectRoles(body.components, 'vegetable', 'pulse', 'starch', 'grain', 'fruit')) > 30
  if (
    body.grams < 12 ||
    (!isPuree && /marina|coat|dredge|crumbs/.test(dish.method) && liquidGrams < 70)
  )
    return 'coating'
  const isThick = sumGrams(selectRoles(body.components, 'flour', 'starch')) >= 20
  return liquidGrams > Math.max(POOLED_SAUCE_GRAMS, body.grams * 0.6) && !isThick ? 'pool' : 'side'
}

export function drawPlateLayout(context: DrawingContext, dish: Dish): TableSetting {
  const body = createBlend(dish.blended)
  const bodyRole = classifyBody(dish, body)
  const centrepiece = bodyRole === 'centrepiece' ? undefined : findCentrepiece(dish.pieces)
  const spices = selectRoles(dish.blended, 'seasoning')
  const sides = [
    ...groupSides(omitComponents(omitRoles(dish.pieces, ...GARNISH_ROLES), [centrepiece])),
    ...(bodyRole === 'side'
      ? createBlendSides(createBlend(omitComponents(dish.blended, spices)))
      : []),
    ...createBlendSides(createBlend(selectRoles(dish.pieces, 'cream'))),
  ]

  drawPlate(context)
  const canvas = drawSidesBehind(context, sides)
  if (bodyRole === 'pool') {
    drawLiquid(canvas, body, {
      outline: createEllipse(175, 108),
      consistency: 'sauce',
      heapHeight: 3,
      y: 16,
    })
  }
  if (bodyRole === 'centrepiece')
    drawBakedSlices(canvas.moveTo({ y: 10 }), body.components, 3, 1.15)
  if (centrepiece)
    drawCentrepiece(canvas, centrepiece, bodyRole === 'side' ? createBlend(spices) : body)
  drawCitrus(canvas.moveTo({ x: -70, y: sides.length > 0 ? 122 : 150, angle: 0.35 }), dish)
  drawGarnish(
    canvas.moveTo({ y: -35 }),
    { ...dish, pieces: canvas.selectUndrawn(dish.pieces) },
    createEllipse(175, 120),
  )
  return { utensil: 'fork' }
}
