import { getPieceForm } from '../../appearance/pieceForms.js'
import { type Blend, createBlend, createPalette } from '../../dish/blends.js'
import {
  type Component,
  type Dish,
  findHeaviest,
  omitComponents,
  omitRoles,
  selectRoles,
} from '../../dish/Dish.js'
import { deepenColor } from '../../math/color.js'
import { createEllipse, createSector, getPolarPoint } from '../../math/regions.js'
import { clamp, sumBy } from '../../math/scalar.js'
import type { Canvas } from '../../scene/Canvas.js'
import { drawGarnish, drawPureeGarnish, drawSpiceDust } from '../../scene/garnish.js'
import { fitBatches } from '../../scene/mixture.js'
import { createBatch, drawFan, scatterBatches } from '../../scene/scatter.js'
import {
  drawBowl,
  type DrawingContext,
  drawLiquidFill,
  FOOD_RADIUS,
  type TableSetting,
} from '../../scene/serveware.js'
import { applyWholeForm } from '../../scene/sides.js'
import type { Consistency } from '../../shapes/liquids.js'

const MIN_SECTION_AREA = 2600
const SECTION_ARC = 4.3
const LUMP_AREA = 95000

/** Arranges each larger topping in its own sector and sprinkles the rest. */
function drawBowlToppings(canvas: Canvas, dish: Dish, radius: number): void {
  const solids = omitRoles(dish.pieces, 'herb', 'cream', 'citrus', 'bread')
  const sections = solids.filter(
    ({ area, form }) => area >= MIN_SECTION_AREA && form !== 'smallRing',
  )
  const getShare = ({ area }: Component) => Math.sqrt(area)
  const anglePerShare = Math.min(SECTION_ARC, sections.length * 2.1) / sumBy(sections, getShare)
  const scale = clamp(radius / 220, 0.8, 1.08)

  drawSpiceDust(
    canvas.moveTo({ ...getPolarPoint(-0.9, radius * 0.5), angle: 0.7 }),
    dish,
    createEllipse(radius * 0.5, radius * 0.26),
  )
  sections.forEach((section, index) => {
    const fromAngle = sumBy(sections.slice(0, index), getShare) * anglePerShare
    const span = getShare(section) * anglePerShare
    const wholeComponent = applyWholeForm(section)
    if (getPieceForm(wholeComponent.form).fan && !section.isCooked) {
      const angle = fromAngle + span / 2
      drawFan(
        canvas.moveTo({ ...getPolarPoint(angle, radius * 0.56), angle: angle + Math.PI / 2 }),
        wholeComponent,
        span * radius * 0.6,
        { scale },
      )
      return
    }
    const region = createSector(
      fromAngle + 0.05,
      fromAngle + span - 0.05,
      radius * 0.22,
      radius * 0.97,
    )
    scatterBatches(canvas, fitBatches([section], region.area * 1.1, scale), region, { scale })
  })
  drawGarnish(
    canvas,
    { ...dish, pieces: omitComponents(dish.pieces, sections) },
    createEllipse(radius * 0.66),
    scale,
  )
}

/** Oats, grains or curds, half sunk into the body and in its colour. */
function drawLumps(canvas: Canvas, body: Blend): void {
  const grain = findHeaviest(selectRoles(body.components, 'grain', 'pulse'))
  const source = grain ?? findHeaviest(body.components)
  if (!source) return
  const palette = { ...createPalette(body.color), color: deepenColor(body.color, 0.75) }
  const lump: Component = {
    ...source,
    form: grain?.form ?? 'crumb',
    palette,
    area: LUMP_AREA,
    isBrowned: false,
  }
  scatterBatches(canvas, [createBatch(lump)], createEllipse(FOOD_RADIUS - 28), { sinkRatio: 0.25 })
}

export function drawBreakfastBowl(
  context: DrawingContext,
  dish: Dish,
  bodyParts: readonly Component[],
  consistency: Consistency,
): TableSetting {
  const body = createBlend([...dish.blended, ...bodyParts])
  drawBowl(context)
  const canvas = drawLiquidFill(context.canvas, body, consistency).rotateRandomly()
  if (consistency === 'oats') drawLumps(canvas, body)
  drawPureeGarnish(canvas.moveTo({ x: -50, scale: 1.25 }), dish)
  drawBowlToppings(
    canvas,
    { ...dish, pieces: omitComponents(dish.pieces, bodyParts) },
    FOOD_RADIUS - 8,
  )
  return { utensil: 'spoon' }
}
