import { createBlend } from '../dish/blends.js'
import {
  type Dish,
  divideComponents,
  divideDish,
  omitComponents,
  selectFilling,
} from '../dish/Dish.js'
import type { Color } from '../math/color.js'
import {
  createBox,
  createEllipse,
  listRingPositions,
  type Outline,
  type Point,
} from '../math/regions.js'
import { drawGarnish } from '../scene/garnish.js'
import { drawLiquid } from '../scene/liquid.js'
import { drawMixture } from '../scene/mixture.js'
import {
  type DrawingContext,
  drawPlate,
  FOOD_RADIUS,
  type TableSetting,
} from '../scene/serveware.js'
import { createShell } from '../shapes/bakes.js'
import { drawPattiesLayout } from './patties.js'
import { drawWrapLayout, ROLLS_PATTERN } from './wrap.js'

interface ShellForm {
  outline: Outline
  lobeDepth: number
  positions: readonly Point[]
}

const LONG_SHELL: ShellForm = {
  outline: createEllipse(205, 102),
  lobeDepth: 0,
  positions: [
    { x: -18, y: -106 },
    { x: 18, y: 106 },
  ],
}
const PEPPER_SHELL: ShellForm = {
  outline: createBox(142, 104, 84),
  lobeDepth: 9,
  positions: [
    { x: -32, y: -114 },
    { x: 32, y: 114 },
  ],
}
const OVAL_SHELL: ShellForm = { ...PEPPER_SHELL, outline: createEllipse(160, 112), lobeDepth: 0 }
const ROUND_SHELL: ShellForm = {
  outline: createEllipse(112),
  lobeDepth: 0,
  positions: listRingPositions(3, 132),
}
const SMALL_SHELL: ShellForm = {
  outline: createEllipse(92, 68),
  lobeDepth: 0,
  positions: listRingPositions(5, 152),
}

/** Shell colours of ingredients whose pieces do not show their skin. */
const SHELL_SKINS: Readonly<Record<string, Color>> = {
  egg: 0xfffcf3,
  potatoes: 0xb07c40,
  'butternut squash': 0xdca058,
  avocado: 0x2c4418,
}

function chooseShellForm(name: string): ShellForm {
  if (/aubergine|courgette|potato|squash|plantain|cucumber|celery|chicken|fillet/.test(name))
    return LONG_SHELL
  if (/avocado|pear/.test(name)) return OVAL_SHELL
  if (/pepper/.test(name)) return PEPPER_SHELL
  if (/egg|date|jalapeño|apricot|chestnut|cherry|fig|prune/.test(name)) return SMALL_SHELL
  return ROUND_SHELL
}

/** The recipe's first ingredient is the shell. */
export function drawStuffedLayout(context: DrawingContext, dish: Dish): TableSetting {
  const shell = dish.firstComponent
  if (shell.role === 'flour') return drawPattiesLayout(context, dish)
  if (ROLLS_PATTERN.test(dish.title)) return drawWrapLayout(context, dish)
  const { outline, lobeDepth, positions } = chooseShellForm(shell.name)
  const palette = { ...shell.palette, skin: SHELL_SKINS[shell.name] ?? shell.palette.skin }
  const portion = divideDish(
    { ...dish, pieces: omitComponents(dish.pieces, [shell]) },
    positions.length,
  )
  const filling = selectFilling(portion.pieces)
  const salad = filling.filter(({ role, isCooked }) => role === 'leaf' && !isCooked)
  const binder = createBlend(
    shell.role === 'egg' ? [shell, ...dish.blended] : dish.blended,
    filling,
  )
  const cavity = createEllipse(outline.extentX - 22, outline.extentY - 22)

  drawPlate(context)
  const plateCanvas = context.canvas.moveTo({
    angle: context.canvas.random.pickItem([-0.6, 0.5, 1.1]),
    scale: 1.06,
  })
  drawMixture(
    plateCanvas,
    divideComponents(salad, 1 / positions.length),
    createEllipse(FOOD_RADIUS),
  )
  for (const position of positions) {
    const canvas = plateCanvas.moveTo({ ...position, angle: plateCanvas.random.getJitter(0.12) })
    canvas.place(createShell(palette, outline, lobeDepth, canvas.random), { depicts: [shell] })
    drawLiquid(canvas, binder, { outline: cavity, consistency: 'mash', heapHeight: 12 })
    drawMixture(canvas, omitComponents(filling, salad), cavity, {
      sauce: binder,
      scale: 0.66,
      coverage: binder.grams > 60 ? 0.8 : 1.7,
    })
    drawGarnish(canvas, portion, cavity, 0.8)
  }
  return { utensil: 'fork' }
}
