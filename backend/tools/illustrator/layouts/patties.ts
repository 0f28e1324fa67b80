import { type Component, type Dish, omitComponents } from '../dish/Dish.js'
import { isInDishName } from '../dish/recipeText.js'
import {
  createBox,
  createEllipse,
  listRingPositions,
  type Outline,
  type Point,
} from '../math/regions.js'
import { drawCitrus } from '../scene/garnish.js'
import { fitBatches } from '../scene/mixture.js'
import { scatterBatches } from '../scene/scatter.js'
import { type DrawingContext, drawPlate, type TableSetting } from '../scene/serveware.js'
import { drawSidesBehind } from '../scene/sides.js'
import { createBake } from '../shapes/bakes.js'
import { createDumpling } from '../shapes/pasta.js'
import { drawRemainingGarnish, listMixtureSides, splitMixture } from './parts/shapedMixture.js'

const PASTY_PATTERN =
  /samosa|empanada|past(y|ies)|triangle|parcel|calzone|turnover|fatayer|b[oö]rek/
const PASTRY_COLOR = 0xeccc8c
/** A smaller amount of a cooked vegetable is inside the patty, not beside it. */
const MIN_SIDE_GRAMS = 45

function isInclusion({ name, role, grams, isCooked }: Component, title: string): boolean {
  if (role === 'bread') return false
  return isInDishName(title, name) || (isCooked && grams < MIN_SIDE_GRAMS && role !== 'grain')
}

function choosePattyOutline(title: string): Outline {
  if (/burger|steak/.test(title)) return createEllipse(104, 99)
  return /sausage|finger|croquet/.test(title) ? createBox(48, 112, 44) : createEllipse(88, 84)
}

function listPattyPositions(title: string, hasSides: boolean): Point[] {
  if (/burger|steak/.test(title))
    return [
      { x: -88, y: 6 },
      { x: 88, y: 14 },
    ]
  return hasSides
    ? [
        { x: -118, y: -8 },
        { x: 118, y: -8 },
        { x: 0, y: 48 },
      ]
    : listRingPositions(5, 118)
}

/** Burgers, fritters and fishcakes, and pasties with any unblended filling shown beside them. */
export function drawPattiesLayout(context: DrawingContext, dish: Dish): TableSetting {
  const { mixture, sauce, accompaniments } = splitMixture(dish)
  const isPasty = PASTY_PATTERN.test(dish.title)
  const inclusions = isPasty ? [] : accompaniments.filter((piece) => isInclusion(piece, dish.title))
  const sides = listMixtureSides(dish, omitComponents(accompaniments, inclusions), sauce)
  const outline = choosePattyOutline(dish.title)

  drawPlate(context)
  const canvas = drawSidesBehind(context, sides, 62)
  const { random } = canvas
  for (const position of listPattyPositions(dish.title, sides.length > 0)) {
    const depicts = mixture.components
    if (isPasty) {
      canvas.place(createDumpling(PASTRY_COLOR, true, random), {
        ...position,
        angle: 1.2,
        scale: 1.6,
        depicts,
      })
      continue
    }
    const options = {
      ...mixture,
      outline,
      thickness: 24,
      bevel: 20,
      roughness: 0.9,
      browning: 0.95,
      gloss: 0.55,
    }
    canvas.place(createBake({ ...options, heatSource: 'griddle' }, random), {
      ...position,
      tilt: 0.05,
      depicts,
    })
    const batches = fitBatches(inclusions, outline.area * 0.24, 0.62)
    scatterBatches(canvas.moveTo(position).clipTo(outline), batches, outline, {
      sinkRatio: 0.4,
      scale: 0.62,
    })
  }
  drawRemainingGarnish(canvas, dish)
  drawCitrus(canvas.moveTo({ x: -125, y: 105, angle: 0.7 }), dish)
  return { utensil: 'fork' }
}
