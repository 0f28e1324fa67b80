import type { Blend } from '../dish/blends.js'
import type { Dish } from '../dish/Dish.js'
import { createBox, createEllipse, getPolarPoint, type Outline } from '../math/regions.js'
import { getLength } from '../math/scalar.js'
import type { Consistency } from '../shapes/liquids.js'
import type { Utensil } from '../shapes/tableware.js'
import { createBoard, createHandle, createVessel, type Glaze } from '../shapes/vessels.js'
import type { Canvas } from './Canvas.js'
import { drawLiquid } from './liquid.js'
import { CAST_IRON, type Theme } from './themes.js'

const PLATE_RADIUS = 286
/** Radius of the area that food can cover on a plate, or in a bowl or pan. */
export const FOOD_RADIUS = 246
/** Elevation of the surface of a liquid in a bowl or pan. */
export const LIQUID_ELEVATION = 40
const WOOD_COLORS = [0xb98350, 0xd0a46c, 0x9c6a40] as const

/** A canvas, and the theme that colours its tableware. */
export interface DrawingContext {
  canvas: Canvas
  theme: Theme
}

/** What a layout needs from the table setting around it. */
export interface TableSetting {
  utensil?: Utensil
  /** The vessel fills the width of the image. */
  isWide?: boolean
}

export type Layout = (context: DrawingContext, dish: Dish) => TableSetting

function drawRoundVessel(
  { canvas, theme }: DrawingContext,
  radius: number,
  depth: number,
  wallWidth: number,
): void {
  const decoration = canvas.random.pickItem(['plain', 'plain', 'banded', 'fluted'] as const)
  canvas.place(
    createVessel({
      outline: createEllipse(radius),
      glaze: theme.glaze,
      depth,
      wallWidth,
      decoration,
    }),
    { elevation: 0 },
  )
}

export function drawPlate(context: DrawingContext, radius = PLATE_RADIUS): void {
  drawRoundVessel(context, radius, 18, Math.min(46, radius * 0.25))
}

export function drawBowl(context: DrawingContext, radius = PLATE_RADIUS - 4): void {
  drawRoundVessel(context, radius, Math.min(58, radius * 0.3), Math.min(58, radius * 0.3))
}

export function drawSkillet({ canvas }: DrawingContext): void {
  const angle = canvas.random.pickItem([-0.5, 0.45, Math.PI + 0.5, Math.PI - 0.45])
  const handle = createHandle(createBox(150, 29, 26), createEllipse(17, 10), CAST_IRON)
  canvas.place(handle, { ...getPolarPoint(angle, 400), angle, elevation: 48 })
  canvas.place(
    createVessel({ outline: createEllipse(280), glaze: CAST_IRON, depth: 46, wallWidth: 30 }),
    { elevation: 0 },
  )
}

function drawLoopHandles(canvas: Canvas, distance: number, glaze: Glaze): void {
  const handle = createHandle(createBox(56, 78, 38), createBox(11, 50, 11), glaze)
  for (const angle of [0, Math.PI])
    canvas.place(handle, { ...getPolarPoint(angle, distance), angle, elevation: 46 })
}

/** A round pot with two handles. */
export function drawCasserole({ canvas, theme }: DrawingContext): void {
  const glaze = canvas.random.pickItem([theme.glaze, CAST_IRON])
  drawLoopHandles(canvas.rotateRandomly(0.5), 278, glaze)
  canvas.place(createVessel({ outline: createEllipse(278), glaze, depth: 50, wallWidth: 28 }), {
    elevation: 0,
  })
}

/** Returns the area that food can cover. */
export function drawBakingDish(
  { canvas, theme }: DrawingContext,
  isOval = canvas.random.getBoolean(0.3),
): Outline {
  const createOutline = (inset: number) =>
    isOval
      ? createEllipse(345 - inset, 268 - inset)
      : createBox(335 - inset, 252 - inset, 72 - inset)
  drawLoopHandles(canvas, 330, theme.glaze)
  canvas.place(
    createVessel({ outline: createOutline(0), glaze: theme.glaze, depth: 42, wallWidth: 28 }),
    { elevation: 0 },
  )
  return createOutline(29)
}

export function drawBoard({ canvas }: DrawingContext): void {
  const { random } = canvas
  canvas.place(createBoard(createBox(366, 262, 46), random.pickItem(WOOD_COLORS), random), {
    elevation: 8,
  })
}

/** A plate, or less often a round board with a handle, for food that is eaten by hand. */
export function drawPlateOrBoard(context: DrawingContext): TableSetting {
  const { canvas } = context
  if (canvas.random.getBoolean(0.68)) {
    drawPlate(context)
    return { utensil: 'fork' }
  }
  const color = canvas.random.pickItem(WOOD_COLORS)
  const disc = createEllipse(PLATE_RADIUS)
  const handle = createBox(420, 40, 40)
  const getInset = (x: number, y: number) =>
    Math.max(disc.getInset(x, y), Math.min(x, handle.getInset(x, y), getLength(x - 384, y) - 13))
  const angle = canvas.random.pickItem([-0.35, 0.3, Math.PI + 0.3, Math.PI - 0.3])
  canvas.place(createBoard({ ...disc, extentX: handle.extentX, getInset }, color, canvas.random), {
    angle,
    elevation: 8,
  })
  return {}
}

/** A rectangular board or a plate, for a batch of small items. */
export function drawTrayOrPlate(context: DrawingContext): TableSetting {
  const isWide = context.canvas.random.getBoolean(0.4)
  if (isWide) drawBoard(context)
  else drawPlate(context)
  return { isWide }
}

/** A small bowl of sauce, standing on a plate or board. */
export function drawRamekin(
  { canvas, theme }: DrawingContext,
  sauce: Blend,
  radius: number,
  hasOil = false,
): void {
  const vessel = createVessel({
    outline: createEllipse(radius),
    glaze: theme.glaze,
    depth: 36,
    wallWidth: 20,
  })
  canvas.place(vessel, { elevation: 22 })
  const outline = createEllipse(radius - 15)
  drawLiquid(canvas, sauce, { outline, consistency: 'whipped', hasOil, elevation: 54 })
}

/** Fills a vessel and returns a canvas clipped to the liquid. */
export function drawLiquidFill(
  canvas: Canvas,
  blend: Blend,
  consistency: Consistency,
  outline = createEllipse(FOOD_RADIUS + 3),
): Canvas {
  drawLiquid(canvas, blend, { outline, consistency, elevation: LIQUID_ELEVATION })
  return canvas.clipTo(outline)
}
