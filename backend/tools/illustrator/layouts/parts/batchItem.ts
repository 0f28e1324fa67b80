import { getPieceForm } from '../../appearance/pieceForms.js'
import { createBatter, createBlend } from '../../dish/blends.js'
import { type Component, type Dish, divideComponents, omitRoles, sumArea } from '../../dish/Dish.js'
import { createEllipse, type Outline, type Point } from '../../math/regions.js'
import type { Canvas } from '../../scene/Canvas.js'
import { drawHerbs } from '../../scene/garnish.js'
import { fitBatches } from '../../scene/mixture.js'
import { scatterBatches } from '../../scene/scatter.js'
import { type BakeOptions, createBake } from '../../shapes/bakes.js'

export type ItemGeometry = Pick<BakeOptions, 'thickness' | 'bevel' | 'roughness'> & {
  outline: Outline
  pieceScale: number
}

/** Draws one item of a batch, with a share of every piece set into its surface. */
export function drawBatchItem(
  canvas: Canvas,
  dish: Dish,
  geometry: ItemGeometry,
  itemCount: number,
): void {
  const isBaked =
    /oven|bake|fry/.test(dish.method) && !/no-bake|chill|freez/.test(dish.title + dish.method)
  const solids = omitRoles(dish.pieces, 'citrus', 'cream', 'herb')
  // A batch without a batter is held together by its heaviest ingredient.
  const binders = createBlend(dish.blended).grams < 5 ? [dish.firstComponent] : []
  const batter = createBatter([...dish.blended, ...binders])
  const shape = createBake(
    { ...geometry, ...batter, browning: isBaked ? 0.75 : 0, heatSource: 'oven' },
    canvas.random,
  )
  canvas.place(shape, { depicts: batter.components })

  const { outline, pieceScale } = geometry
  const pieces = solids.map((piece): Component => ({
    ...piece,
    role: 'topping',
    form: getPieceForm(piece.form).footprint > 30 && piece.role !== 'leaf' ? 'dice' : piece.form,
    area: Math.max(piece.area, sumArea(solids) * 0.1),
  }))
  const batches = fitBatches(pieces, outline.area * 0.36, pieceScale)
  scatterBatches(
    canvas.clipTo(outline),
    batches,
    createEllipse(outline.extentX * 0.9, outline.extentY * 0.9),
    { sinkRatio: 0.22, scale: pieceScale },
  )
  drawHerbs(canvas, divideComponents(dish.pieces, itemCount), outline, 0.7)
}

export function listGridPositions(columnSpacing: number, rowSpacing: number): Point[] {
  return [-1, 0, 1].flatMap((column) =>
    [-0.5, 0.5].map((row) => ({ x: column * columnSpacing, y: row * rowSpacing })),
  )
}
