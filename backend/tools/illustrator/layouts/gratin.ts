import type { Role } from '../appearance/Appearance.js'
import { createBatter, createBlend, createPalette } from '../dish/blends.js'
import {
  type Component,
  type Dish,
  omitComponents,
  selectFilling,
  selectRoles,
} from '../dish/Dish.js'
import { createEllipse, type Outline } from '../math/regions.js'
import { getLength } from '../math/scalar.js'
import { drawGarnish } from '../scene/garnish.js'
import { fitBatches } from '../scene/mixture.js'
import { createBatch, scatterBatches } from '../scene/scatter.js'
import {
  drawBakingDish,
  type DrawingContext,
  drawLiquidFill,
  LIQUID_ELEVATION,
  type TableSetting,
} from '../scene/serveware.js'
import { createBake } from '../shapes/bakes.js'
import { drawSimmeredPieces } from './parts/simmeredPieces.js'

const COVERED_DISH_PATTERN =
  /pie\b|topping|crust\b|crumble|lasagne|moussaka|cobbler|crisp\b|pastitsio|parmentier|bobotie|enchilada/
const MELTING_CHEESE_PATTERN = /Cheddar|Gruyère|mozzarella|Parmesan|pecorino/
const CRUST_ROLES: readonly Role[] = [
  'flour',
  'starch',
  'grain',
  'cream',
  'egg',
  'bread',
  'topping',
  'pulse',
]
const CRUST_NAME_PATTERN = /milk|cauliflower|celeriac|swede|squash|parsnip/
const MIN_CRUST_GRAMS = 15

function isCrustIngredient({ role, name }: Component, isBlended: boolean): boolean {
  if (MELTING_CHEESE_PATTERN.test(name) || name.includes('lasagne')) return true
  return isBlended && (CRUST_ROLES.includes(role) || CRUST_NAME_PATTERN.test(name))
}

/** A baked dish. A pie has a portion of its crust spooned away, which shows the filling. */
export function drawGratinLayout(context: DrawingContext, dish: Dish): TableSetting {
  const crumbs = dish.isSweet ? selectRoles(dish.pieces, 'grain') : []
  const crustParts = [
    ...dish.blended.filter((component) => isCrustIngredient(component, true)),
    ...dish.pieces.filter((component) => isCrustIngredient(component, false)),
    ...crumbs,
  ]
  const crust = createBatter(crustParts)
  const filling = omitComponents(selectFilling(dish.pieces), crustParts)
  const sauceParts = omitComponents(dish.blended, crustParts)
  const hasOwnSauce = dish.isSweet || createBlend(sauceParts).grams > 30
  const sauce = hasOwnSauce ? createBlend(sauceParts, filling) : createBlend(dish.blended, filling)
  const isCovered = COVERED_DISH_PATTERN.test(dish.title) && crust.grams >= MIN_CRUST_GRAMS
  const isSet = !isCovered && crust.grams > sauce.grams * 0.6 && crust.grams > 50

  const outline = drawBakingDish(context)
  const canvas = drawLiquidFill(context.canvas, sauce, 'sauce', outline)
  const drawCrust = (getInset: Outline['getInset'], elevation: number) => {
    const options = {
      outline: { ...outline, getInset },
      ...crust,
      thickness: 14,
      bevel: 18,
      browning: 0.95,
      gloss: 0.5,
    }
    const roughness = /crumble|crisp|pie/.test(dish.title) ? 1 : 0.55
    canvas.place(createBake({ ...options, roughness, heatSource: 'oven' }, canvas.random), {
      elevation,
      depicts: crust.components,
    })
  }

  if (isSet) {
    drawCrust(outline.getInset, LIQUID_ELEVATION)
    const browned = filling.map((component) => ({
      ...component,
      isBrowned: component.role !== 'fruit' && component.role !== 'leaf',
    }))
    scatterBatches(canvas, fitBatches(browned, outline.area * 0.62, 1.1), outline, {
      sinkRatio: 0.3,
      scale: 1.1,
    })
  } else {
    drawSimmeredPieces(canvas, filling, sauce, outline, 1.3)
  }
  if (isCovered) {
    const openingX = canvas.random.pickItem([-190, 190])
    drawCrust(
      (x, y) => Math.min(outline.getInset(x, y) - 7, getLength(x - openingX, y - 105) - 158),
      LIQUID_ELEVATION + 26,
    )
  } else if (!isSet) {
    const patches = crustParts.map((part): Component => ({
      ...part,
      form: part.role === 'flour' ? 'crumb' : 'melt',
      palette: createPalette(crust.color),
      area: 42000 / crustParts.length,
    }))
    scatterBatches(
      canvas,
      patches.map((patch) => createBatch(patch, 1.6, 1.3)),
      outline,
      { scale: 1.3 },
    )
  }
  drawGarnish(
    canvas,
    { ...dish, pieces: omitComponents(dish.pieces, crustParts) },
    createEllipse(260, 180),
  )
  return { isWide: true }
}
