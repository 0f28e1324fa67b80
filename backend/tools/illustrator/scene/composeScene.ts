import type { RecipeFile } from '../../../src/content/recipeFile.js'
import type { FormName } from '../appearance/pieceForms.js'
import { createBlend } from '../dish/blends.js'
import { describeDish } from '../dish/describeDish.js'
import {
  type Component,
  type Dish,
  omitComponents,
  omitRoles,
  selectRoles,
  STARCH_ROLES,
} from '../dish/Dish.js'
import { LAYOUTS } from '../layouts/index.js'
import { Random } from '../math/Random.js'
import { createEllipse } from '../math/regions.js'
import { clamp } from '../math/scalar.js'
import type { Placement } from '../render/Placement.js'
import { createNapkin, createTable, createUtensil } from '../shapes/tableware.js'
import { Canvas } from './Canvas.js'
import { drawCitrus } from './garnish.js'
import { getPieceArea, scatterBatches } from './scatter.js'
import { drawBowl, drawPlate, drawRamekin, type Stage } from './serveware.js'
import { createMixedSide, createSingleSide, type Side } from './sides.js'
import { THEMES } from './themes.js'

/** A lighter ingredient does not get a dish of its own. */
const MIN_SIDE_DISH_GRAMS = 9
const SIDE_DISH_RADIUS = 132
const PROP_BOWL_RADIUS = 84
const PROP_FORMS: readonly FormName[] = [
  'cherryTomato',
  'blueberry',
  'drupeletBerry',
  'taperedHalf',
  'almond',
  'lobedNut',
  'cashew',
  'nut',
  'olive',
  'chickpea',
  'pea',
  'aril',
  'kernel',
  'smallRing',
]

/** What the layout did not draw is served in dishes beside it, so nothing is dropped. */
function listSideDishes(dishCanvas: Canvas, dish: Dish): Side[] {
  const pieces = omitRoles(
    dishCanvas.selectUndrawn([...dish.pieces, ...dish.sideSalad]),
    'citrus',
  ).filter(({ grams }) => grams >= MIN_SIDE_DISH_GRAMS)
  const starches = selectRoles(pieces, ...STARCH_ROLES)
  const creams = selectRoles(pieces, 'cream')
  const others = omitComponents(pieces, [...starches, ...creams])
  const sauce = createBlend([...creams, ...dishCanvas.selectUndrawn(dish.blended)])
  const hasSauce = creams.length > 0 || sauce.grams >= MIN_SIDE_DISH_GRAMS
  const drawSauce = (stage: Stage) => drawRamekin(stage, sauce, SIDE_DISH_RADIUS * 0.8)
  return [
    ...starches.map((starch) => createSingleSide(starch)),
    ...(others.length > 0 ? [createMixedSide(others)] : []),
    ...(hasSauce ? [{ area: 0, layer: 0, draw: drawSauce }] : []),
  ]
}

function drawTable({ canvas, theme }: Stage, direction: number): void {
  const { random } = canvas
  const finish = random.pickItem(['plaster', 'plaster', 'planks', 'tiles'] as const)
  canvas.place(createTable(theme.tableColor, finish), {
    angle: random.getJitter(0.4),
    elevation: 0,
  })
  const pattern = random.pickItem(['border', 'border', 'stripes', 'check'] as const)
  const napkinY = random.pickItem([150, 150, -170])
  canvas.place(createNapkin(theme.napkinColor, theme.stripeColor, pattern, random), {
    x: direction * 290,
    y: napkinY,
    angle: direction * Math.sign(napkinY) * random.getNumber(0.2, 0.55),
    elevation: 3,
  })
}

/** A small bowl of one of the dish's ingredients in one corner, and loose garnish in the other. */
function drawProps(stage: Stage, dish: Dish, direction: number, undrawnCitrus?: Component): void {
  const { random } = stage.canvas
  const bowlY = random.pickItem([-232, -232, 232])
  const candidates = [...dish.pieces, ...dish.blended]
  const [prop] = random.shuffleItems(
    candidates.filter(
      ({ form, role }) => PROP_FORMS.includes(form) || (role === 'herb' && form !== 'snippet'),
    ),
  )
  if (prop) {
    const canvas = stage.canvas.moveTo({ x: -direction * 330, y: bowlY })
    drawBowl({ ...stage, canvas }, PROP_BOWL_RADIUS)
    const count = Math.round(clamp(15000 / getPieceArea(prop), 5, 70))
    scatterBatches(
      canvas,
      [{ component: { ...prop, isBrowned: false }, count }],
      createEllipse(PROP_BOWL_RADIUS - 18),
      { scale: 0.92 },
    )
  }
  const corner = stage.canvas.moveTo({ x: -direction * 305, y: -bowlY * 0.95 })
  const loose = undrawnCitrus ?? selectRoles(candidates, 'herb')[0] ?? prop
  if (loose)
    scatterBatches(
      corner,
      [{ component: loose, count: loose.role === 'citrus' ? 1 : 3 }],
      createEllipse(52),
      { scale: 1.1 },
    )
}

function drawSideDishes(stage: Stage, sideDishes: readonly Side[], direction: number): void {
  sideDishes.forEach((side, index) => {
    const y = sideDishes.length === 1 ? 150 : 170 - (index * 340) / (sideDishes.length - 1)
    const canvas = stage.canvas.moveTo({ x: -direction * 292, y, angle: -direction * 2.1 })
    drawPlate({ ...stage, canvas }, SIDE_DISH_RADIUS)
    side.draw(
      { ...stage, canvas: canvas.moveTo({ scale: 0.9 }) },
      createEllipse(SIDE_DISH_RADIUS - 20),
    )
  })
}

/** Arranges one serving of a recipe on a table. The recipe's id seeds every choice. */
export function composeScene(recipe: RecipeFile): Placement[] {
  const { illustration } = recipe
  if (!illustration) throw new Error(`recipe "${recipe.id}" has no illustration field`)
  const dish = describeDish(recipe, illustration)
  const random = new Random(recipe.id)
  const theme = random.pickItem(THEMES)
  const direction = random.pickItem([-1, 1])

  const dishCanvas = new Canvas(random)
  const { utensil, isWide } = LAYOUTS[illustration.layout]({ canvas: dishCanvas, theme }, dish)
  const sideDishes = listSideDishes(dishCanvas, dish)
  const hasSideDish = sideDishes.length > 0

  const scene = new Canvas(random)
  drawTable({ canvas: scene, theme }, direction)
  if (hasSideDish) {
    scene
      .moveTo(isWide ? { x: direction * 120, scale: 0.9 } : { x: direction * 104, y: -8 })
      .append(dishCanvas)
    drawSideDishes({ canvas: scene, theme }, sideDishes, direction)
  } else if (isWide) {
    scene
      .moveTo({ angle: random.getJitter(0.12), scale: random.getNumber(1, 1.08) })
      .append(dishCanvas)
  } else {
    const zoom = random.pickItem([1.06, 1.12, 1.18])
    const camera = scene.moveTo({
      x: -direction * (zoom - 1) * 170,
      y: (zoom - 1) * 50,
      scale: zoom,
    })
    if (utensil)
      camera.place(createUtensil(utensil, theme.metalColor), {
        x: direction * 330,
        y: 62,
        angle: direction * 0.06,
      })
    const [citrus] = selectRoles(
      dishCanvas.selectUndrawn([...dish.pieces, ...dish.blended]),
      'citrus',
    )
    drawProps({ canvas: camera, theme }, dish, direction, citrus)
    camera.append(dishCanvas)
  }
  const undrawnCitrus = selectRoles(
    scene.selectUndrawn([...dish.pieces, ...dish.blended]),
    'citrus',
  )
  drawCitrus(scene.moveTo({ x: -direction * 320, y: -245, angle: -direction * 0.6 }), {
    ...dish,
    pieces: undrawnCitrus,
  })
  return scene.placements
}
