import type { RecipeFile } from '../../../src/content/recipeFile.js'
import { describeDish } from '../dish/describeDish.js'
import { type Component, type Dish, selectRoles } from '../dish/Dish.js'
import { LAYOUTS } from '../layouts/index.js'
import { Random } from '../math/Random.js'
import type { Placement } from '../render/Placement.js'
import { createUtensil } from '../shapes/tableware.js'
import { Canvas } from './Canvas.js'
import { drawCitrus } from './garnish.js'
import { drawSideDishes, listSideDishes } from './sideDishes.js'
import { drawProps, drawTable, type NapkinSide } from './table.js'
import { THEMES } from './themes.js'

const ZOOM_LEVELS = [1.06, 1.12, 1.18] as const

function selectUndrawnCitrus(canvas: Canvas, { pieces, blended }: Dish): Component[] {
  return selectRoles(canvas.selectUndrawn([...pieces, ...blended]), 'citrus')
}

/** Zooms in, and shifts the view so that the utensil stays in the frame. */
function createZoomedCanvas(scene: Canvas, napkinSide: NapkinSide): Canvas {
  const zoom = scene.random.pickItem(ZOOM_LEVELS)
  return scene.moveTo({ x: -napkinSide * (zoom - 1) * 170, y: (zoom - 1) * 50, scale: zoom })
}

/** Arranges one serving of a recipe on a table. The recipe's id seeds every choice. */
export function composeScene(recipe: RecipeFile): Placement[] {
  const { illustration } = recipe
  if (!illustration) throw new Error(`recipe "${recipe.id}" has no illustration field`)
  const dish = describeDish(recipe, illustration)
  const random = new Random(recipe.id)
  const theme = random.pickItem(THEMES)
  const napkinSide = random.pickItem<NapkinSide>([-1, 1])

  // The dish is laid out first, because its position depends on whether it needs side dishes.
  const dishCanvas = new Canvas(random)
  const { utensil, isWide } = LAYOUTS[illustration.layout]({ canvas: dishCanvas, theme }, dish)
  const sideDishes = listSideDishes(dishCanvas, dish)

  const scene = new Canvas(random)
  drawTable({ canvas: scene, theme }, napkinSide)
  if (sideDishes.length > 0) {
    const position = isWide ? { x: napkinSide * 120, scale: 0.9 } : { x: napkinSide * 104, y: -8 }
    scene.moveTo(position).append(dishCanvas)
    drawSideDishes({ canvas: scene, theme }, sideDishes, napkinSide)
  } else if (isWide) {
    const position = { angle: random.getJitter(0.12), scale: random.getNumber(1, 1.08) }
    scene.moveTo(position).append(dishCanvas)
  } else {
    const zoomedCanvas = createZoomedCanvas(scene, napkinSide)
    const utensilPosition = { x: napkinSide * 330, y: 62, angle: napkinSide * 0.06 }
    if (utensil) zoomedCanvas.place(createUtensil(utensil, theme.metalColor), utensilPosition)
    const [citrus] = selectUndrawnCitrus(dishCanvas, dish)
    drawProps({ canvas: zoomedCanvas, theme }, dish, napkinSide, citrus)
    zoomedCanvas.append(dishCanvas)
  }
  const corner = scene.moveTo({ x: -napkinSide * 320, y: -245, angle: -napkinSide * 0.6 })
  drawCitrus(corner, { ...dish, pieces: selectUndrawnCitrus(scene, dish) })
  return scene.placements
}
