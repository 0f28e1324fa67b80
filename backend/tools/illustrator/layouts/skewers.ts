import type { FormName } from '../appearance/pieceForms.js'
import { createBlend } from '../dish/blends.js'
import { type Component, type Dish, omitComponents, omitRoles, selectRoles } from '../dish/Dish.js'
import { getKeyword, isInDishName, sharesSentence } from '../dish/recipeText.js'
import { createBox, createEllipse } from '../math/regions.js'
import { drawGarnish } from '../scene/garnish.js'
import { drawPiece } from '../scene/scatter.js'
import { type DrawingContext, drawPlate, type TableSetting } from '../scene/serveware.js'
import { createBlendSides, drawSidesBehind, groupSides } from '../scene/sides.js'
import { createBake } from '../shapes/bakes.js'
import { createStick } from '../shapes/tableware.js'
import { splitMixture } from './parts/shapedMixture.js'

const SKEWER_SPACING = 80
const PIECE_SPACING = 53
const PIECES_PER_SKEWER = 7
const THREADED_FORMS: readonly FormName[] = [
  'chunk',
  'paleChunk',
  'searedCube',
  'prawn',
  'cherryTomato',
  'mushroomSlice',
  'slice',
  'olive',
  'taperedHalf',
]

function isThreaded({ role, name }: Component, { title, method }: Dish): boolean {
  if (role === 'protein') return true
  if (role === 'grain' || role === 'leaf' || role === 'pulse' || role === 'bread') return false
  return (
    isInDishName(title, name) ||
    sharesSentence(method, getKeyword(name), /thread|onto .*(skewer|stick)/)
  )
}

function cutForSkewer(component: Component, isGrilled: boolean): Component {
  const form = THREADED_FORMS.includes(component.form)
    ? component.form
    : component.role === 'protein'
      ? 'chunk'
      : 'cube'
  return { ...component, form, isBrowned: isGrilled }
}

export function drawSkewersLayout(context: DrawingContext, dish: Dish): TableSetting {
  const isKofta = [...dish.blended, ...dish.pieces].some(({ form }) => form === 'mince')
  const { mixture, sauce, accompaniments } = splitMixture(dish)
  const threaded = isKofta
    ? []
    : omitRoles(dish.pieces, 'herb', 'citrus', 'cream').filter((piece) => isThreaded(piece, dish))
  const marinade = createBlend(dish.blended)
  const dip = createBlend([
    ...(isKofta ? sauce.components : []),
    ...selectRoles(dish.pieces, 'cream'),
  ])
  const sides = [...groupSides(omitComponents(accompaniments, threaded)), ...createBlendSides(dip)]
  const isGrilled = /grill|griddle|barbecue|bake|fry/.test(dish.method)
  const proteins = selectRoles(threaded, 'protein')
  const others = omitComponents(threaded, proteins)

  drawPlate(context)
  const plateCanvas = drawSidesBehind(context, sides, 52)
  for (const row of [-1, 0, 1]) {
    const canvas = plateCanvas.moveTo({ x: row * 8, y: row * SKEWER_SPACING, angle: row * 0.04 })
    canvas.place(createStick(245, 4), { x: 22 })
    if (threaded.length === 0) {
      const options = {
        ...mixture,
        outline: createBox(160, 33, 32),
        thickness: 28,
        bevel: 30,
        roughness: 0.8,
        browning: 1,
        gloss: 0.6,
      }
      canvas.place(createBake({ ...options, heatSource: 'griddle' }, canvas.random), {
        depicts: mixture.components,
      })
    }
    for (let index = 0; index < PIECES_PER_SKEWER; index++) {
      const group =
        others.length === 0 || (index % 2 === 0 && proteins.length > 0) ? proteins : others
      const component =
        group[(Math.floor(proteins.length > 0 ? index / 2 : index) + (row + 1) * 3) % group.length]
      if (!component) continue
      const x = (index - (PIECES_PER_SKEWER - 1) / 2) * PIECE_SPACING
      drawPiece(canvas, cutForSkewer(component, isGrilled), {
        x,
        angle: Math.PI / 2 + canvas.random.getJitter(0.3),
        sauce: marinade,
        scale: component.form === 'prawn' ? 0.95 : 1.22,
        tilt: 0.1,
      })
    }
  }
  drawGarnish(
    plateCanvas,
    { ...dish, pieces: context.canvas.selectUndrawn(dish.pieces) },
    createEllipse(170, 110),
  )
  return { utensil: 'fork' }
}
