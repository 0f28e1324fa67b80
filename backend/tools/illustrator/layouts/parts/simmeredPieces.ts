import type { Blend } from '../../dish/blends.js'
import { type Component, omitRoles, selectRoles } from '../../dish/Dish.js'
import { createEllipse, type Outline } from '../../math/regions.js'
import type { Canvas } from '../../scene/Canvas.js'
import { fitBatches } from '../../scene/mixture.js'
import { createBatch, scatterBatches } from '../../scene/scatter.js'
import { LIQUID_ELEVATION } from '../../scene/serveware.js'
import { applyWholeForm } from '../../scene/sides.js'
import { drawNoodleNest } from '../../scene/starch.js'

const LIQUID_SURFACE = LIQUID_ELEVATION + 9

/** Draws one layer of pieces half submerged and a second that rests on it. */
export function drawSimmeredPieces(
  canvas: Canvas,
  components: readonly Component[],
  sauce: Blend,
  outline: Outline,
  coverage: number,
): void {
  const submerged = omitRoles(components, 'protein', 'egg', 'noodle', 'grain')
  scatterBatches(canvas, fitBatches(submerged, outline.area * coverage * 0.55), outline, {
    sauce,
    elevation: LIQUID_SURFACE,
    sinkRatio: 0.5,
  })
  for (const grain of selectRoles(components, 'grain')) {
    scatterBatches(canvas, [createBatch(grain)], outline, { sauce, sinkRatio: 0.25 })
  }
  for (const noodle of selectRoles(components, 'noodle'))
    drawNoodleNest(canvas, noodle, noodle.area * 1.8)
  const thinSauce = { ...sauce, coating: { ...sauce.coating, amount: sauce.coating.amount * 0.7 } }
  const heapOutline = createEllipse(outline.extentX * 0.9, outline.extentY * 0.9)

  const proteins = selectRoles(components, 'protein').map((protein) =>
    protein.wholeForm === 'thigh' ? applyWholeForm(protein) : protein,
  )
  scatterBatches(canvas, fitBatches(submerged, outline.area * coverage * 0.5), heapOutline, {
    sauce: thinSauce,
    sinkRatio: 0.15,
  })
  const scale = proteins.some(({ form }) => form === 'thigh') ? 0.9 : 1.2
  const proteinBatches = fitBatches(proteins, outline.area * Math.min(0.38, coverage * 0.42), scale)
  scatterBatches(canvas, proteinBatches, heapOutline, {
    sauce: thinSauce,
    sinkRatio: 0.08,
    scale,
  })
  scatterBatches(
    canvas,
    selectRoles(components, 'egg').map((egg) => createBatch(egg)),
    createEllipse(outline.extentY * 0.75),
  )
}
