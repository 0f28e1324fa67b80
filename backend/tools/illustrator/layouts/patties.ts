import { type Dish, omitComponents } from '../dish/Dish.js'
import { createEllipse, getPolarPoint } from '../math/regions.js'
import { TAU } from '../math/scalar.js'
import { drawCitrus } from '../scene/garnish.js'
import { fitBatches } from '../scene/mixture.js'
import { scatterBatches } from '../scene/scatter.js'
import { drawPlate, type Setting, type Stage } from '../scene/serveware.js'
import { drawSidesBehind } from '../scene/sides.js'
import { createBake } from '../shapes/bakes.js'
import { drawRemainingGarnish, listSides, splitMixture } from './parts/shapedMixture.js'

export function drawPattiesLayout(stage: Stage, dish: Dish): Setting {
  const { mixture, sauce, accompaniments } = splitMixture(dish)
  // Peas or sweetcorn named in the title of a fritter are inside it.
  const inclusions = accompaniments.filter(
    ({ form, isInTitle }) =>
      isInTitle &&
      ['pea', 'aril', 'shred', 'fishFlake', 'wiltedLeaf'].includes(form) &&
      !/slaw|salad|with .*pea/.test(dish.title),
  )
  const sides = listSides(dish, omitComponents(accompaniments, inclusions), sauce)
  const isBurger = /burger|steak/.test(dish.title)
  const radius = isBurger ? 104 : 84
  const positions = isBurger
    ? [
        { x: -88, y: 6 },
        { x: 88, y: 14 },
      ]
    : sides.length > 0
      ? [
          { x: -122, y: -4 },
          { x: 122, y: -4 },
          { x: 0, y: 58 },
        ]
      : [0, 1, 2, 3, 4].map((index) => getPolarPoint((index * TAU) / 5, 118))

  drawPlate(stage)
  const canvas = drawSidesBehind(stage, sides)
  for (const position of positions) {
    const options = {
      ...mixture,
      outline: createEllipse(radius, radius * 0.95),
      thickness: 24,
      bevel: 20,
      roughness: 0.9,
      browning: 0.95,
      gloss: 0.55,
    }
    canvas.place(createBake({ ...options, heatSource: 'griddle' }, canvas.random), {
      ...position,
      tilt: 0.05,
      depicts: mixture.components,
    })
    const batches = fitBatches(inclusions, radius * radius * 0.7, 0.75)
    scatterBatches(canvas.moveTo(position), batches, createEllipse(radius - 12), {
      sinkRatio: 0.4,
      scale: 0.75,
    })
  }
  drawRemainingGarnish(canvas, dish)
  drawCitrus(canvas.moveTo({ x: -125, y: 100, angle: 0.7 }), dish)
  return { utensil: 'fork' }
}
