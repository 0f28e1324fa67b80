import { createBlend } from '../dish/blends.js'
import { type Dish, omitComponents, selectFilling, selectRoles } from '../dish/Dish.js'
import { createEllipse } from '../math/regions.js'
import { drawCitrus, drawDollop, drawDrizzle, drawGarnish } from '../scene/garnish.js'
import { drawMixture } from '../scene/mixture.js'
import { drawBowl, FOOD_RADIUS, type Setting, type Stage } from '../scene/serveware.js'
import { createSingleSide, drawSides, FULL_RING } from '../scene/sides.js'

const MAX_SECTION_COUNT = 7
const MIN_SECTION_GRAMS = 18

export function drawGrainBowlLayout(stage: Stage, dish: Dish): Setting {
  const filling = selectFilling(dish.pieces).toSorted((first, second) => second.area - first.area)
  const sections = filling
    .filter(({ grams }) => grams >= MIN_SECTION_GRAMS)
    .slice(0, MAX_SECTION_COUNT)
  const extras = omitComponents(filling, sections)
  const dressing = createBlend(dish.blended)
  const glaze = createBlend(selectRoles(dish.blended, 'seasoning'))
  const sides = sections.map((section) => ({
    ...createSingleSide(section, section.isCooked ? glaze : undefined),
    area: Math.max(section.area, 24000),
  }))

  drawBowl(stage)
  const canvas = stage.canvas.clipTo(createEllipse(FOOD_RADIUS + 22)).rotateRandomly()
  drawSides({ ...stage, canvas }, sides, { ...FULL_RING, radiusX: 146, radiusY: 146 })
  drawMixture(canvas, extras, createEllipse(80), { coverage: 1, scale: 0.85 })
  if (dressing.grams >= 35) drawDollop(canvas, dressing, 62)
  else if (dressing.grams >= 5) drawDrizzle(canvas, dressing, createEllipse(170, 120))
  drawGarnish(canvas, dish, createEllipse(185))
  drawCitrus(canvas.moveTo({ y: 205 }), dish)
  return { utensil: /soy|tamari|miso/.test(dish.method) ? 'chopsticks' : 'fork' }
}
