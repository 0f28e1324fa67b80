import { createBlend } from '../dish/blends.js'
import {
  type Dish,
  omitComponents,
  selectFilling,
  selectRoles,
  STARCH_ROLES,
} from '../dish/Dish.js'
import { createEllipse } from '../math/regions.js'
import { drawCitrus, drawDollop, drawDrizzle, drawGarnish } from '../scene/garnish.js'
import { drawMixture } from '../scene/mixture.js'
import {
  drawBowl,
  type DrawingContext,
  FOOD_RADIUS,
  type TableSetting,
} from '../scene/serveware.js'
import { createSingleSide, drawSides, FULL_RING } from '../scene/sides.js'
import { drawSaladLayout } from './salad.js'

const MIN_SECTION_COUNT = 3
const MAX_SECTION_COUNT = 7
const MIN_SECTION_GRAMS = 18
const MIN_SECTION_AREA = 30000

export function drawGrainBowlLayout(context: DrawingContext, dish: Dish): TableSetting {
  const filling = selectFilling(dish.pieces).toSorted((first, second) => second.area - first.area)
  const sections = filling
    .filter(({ grams }) => grams >= MIN_SECTION_GRAMS)
    .slice(0, MAX_SECTION_COUNT)
  if (sections.length < MIN_SECTION_COUNT) return drawSaladLayout(context, dish)
  const centerComponents = omitComponents(filling, sections)
  const dressing = createBlend(dish.blended)
  const glaze = createBlend(selectRoles(dish.blended, 'seasoning'))
  const sides = sections.map((section) => ({
    ...createSingleSide(
      STARCH_ROLES.includes(section.role)
        ? { ...section, area: section.area * 1.3 }
        : { ...section, area: Math.max(section.area, MIN_SECTION_AREA / 2) },
      section.isCooked ? glaze : undefined,
    ),
    area: Math.max(section.area, MIN_SECTION_AREA),
  }))

  drawBowl(context)
  const canvas = context.canvas.clipTo(createEllipse(FOOD_RADIUS + 22)).rotateRandomly()
  const scale = sections.length > 4 ? 1.04 : 1.16
  const radius = 138 / scale
  drawSides({ ...context, canvas: canvas.moveTo({ scale }) }, sides, {
    ...FULL_RING,
    radiusX: radius,
    radiusY: radius,
    halfWidth: 125 / scale,
  })
  drawMixture(canvas, centerComponents, createEllipse(80), { coverage: 1, scale: 0.85 })
  if (dressing.grams >= 35) drawDollop(canvas, dressing, 62)
  else if (dressing.grams >= 5) drawDrizzle(canvas, dressing, createEllipse(170, 120))
  drawGarnish(canvas, dish, createEllipse(185))
  drawCitrus(canvas.moveTo({ y: 205 }), dish)
  return { utensil: /soy|tamari|miso/.test(dish.method) ? 'chopsticks' : 'fork' }
}
