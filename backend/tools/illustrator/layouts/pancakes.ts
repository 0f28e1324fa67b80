import { createBatter } from '../dish/blends.js'
import { type Dish, divideComponents, GARNISH_ROLES, omitRoles } from '../dish/Dish.js'
import { createBox, createEllipse, type Outline } from '../math/regions.js'
import { smoothStep, TAU } from '../math/scalar.js'
import type { Shape } from '../render/Placement.js'
import { drawCreams, drawGarnish } from '../scene/garnish.js'
import { drawMixture } from '../scene/mixture.js'
import { type DrawingContext, drawPlate, type TableSetting } from '../scene/serveware.js'
import { createBake } from '../shapes/bakes.js'
import { addRelief } from '../shapes/ovoids.js'
import { GOLDEN_CRUST } from '../shapes/palette.js'

const THIN_PANCAKE_PATTERN =
  /crêpe|crepe|dosa|chilla|galette|oatcake|injera|dutch baby|oven pancake/
const WAFFLE_PITCH = 38

function addWaffleGrid(shape: Shape, outline: Outline): Shape {
  const getPit = (position: number) =>
    smoothStep(0.35, -0.1, Math.cos((position * TAU) / WAFFLE_PITCH))
  return addRelief(shape, (x, y, material) => {
    const pit = getPit(x) * getPit(y) * smoothStep(10, 16, outline.getInset(x, y))
    material.mixColor(GOLDEN_CRUST, pit * 0.4)
    return -pit * 9
  })
}

export function drawPancakesLayout(context: DrawingContext, dish: Dish): TableSetting {
  const batter = createBatter(dish.blended)
  const isThin = THIN_PANCAKE_PATTERN.test(dish.title)
  const isWaffle = /waffle/.test(dish.title)
  const outline = isWaffle ? createBox(114, 114, 22) : createEllipse(isThin ? 165 : 126)
  const count = isThin || isWaffle || batter.grams < 90 ? 2 : 3
  const filling = omitRoles(dish.pieces, ...GARNISH_ROLES)

  drawPlate(context)
  const canvas = context.canvas.rotateRandomly()
  for (let index = 0; index < count; index++) {
    const position = index / (count - 1) - 0.5
    const options = {
      ...batter,
      outline,
      thickness: isThin ? 6 : 17,
      bevel: 14,
      roughness: dish.isSweet ? 0.1 : 0.3,
      browning: 0.88,
    }
    const shape = createBake({ ...options, heatSource: 'griddle' }, canvas.random)
    canvas.place(isWaffle ? addWaffleGrid(shape, outline) : shape, {
      x: position * (isThin ? 130 : 205),
      y: -34 - (position === 0 ? 36 : 0),
      angle: position * 0.5,
      depicts: batter.components,
    })
  }
  const topCanvas = canvas.moveTo({ x: 62, y: -30 })
  drawMixture(canvas.moveTo({ y: 146 }), filling, createEllipse(165, 84), {
    coverage: 1.4,
    scale: 0.95,
  })
  drawCreams(topCanvas, dish.pieces, createEllipse(130))
  if (dish.isSweet)
    drawMixture(
      topCanvas.moveTo({ x: -30, y: 30 }),
      divideComponents(filling, 4),
      createEllipse(105),
      { coverage: 0.3 },
    )
  drawGarnish(canvas, { ...dish, pieces: omitRoles(dish.pieces, 'cream') }, createEllipse(190, 150))
  return { utensil: 'fork' }
}
