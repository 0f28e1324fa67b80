import type { FormName } from '../appearance/pieceForms.js'
import { type Component, type Dish, selectRoles } from '../dish/Dish.js'
import { createEllipse } from '../math/regions.js'
import { clamp } from '../math/scalar.js'
import { createNapkin, createTable } from '../shapes/tableware.js'
import { getPieceArea, scatterBatches } from './scatter.js'
import { drawBowl, type DrawingContext } from './serveware.js'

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

/** The sign of x on the side with the napkin and utensil. Props and side dishes go opposite. */
export type NapkinSide = -1 | 1

export function drawTable({ canvas, theme }: DrawingContext, napkinSide: NapkinSide): void {
  const { random } = canvas
  const finish = random.pickItem(['plaster', 'plaster', 'planks', 'tiles'] as const)
  canvas.place(createTable(theme.tableColor, finish), {
    angle: random.getJitter(0.4),
    elevation: 0,
  })
  const pattern = random.pickItem(['border', 'border', 'stripes', 'check'] as const)
  const napkinY = random.pickItem([150, 150, -170])
  canvas.place(createNapkin(theme.napkinColor, theme.stripeColor, pattern, random), {
    x: napkinSide * 290,
    y: napkinY,
    angle: napkinSide * Math.sign(napkinY) * random.getNumber(0.2, 0.55),
    elevation: 3,
  })
}

/** A small bowl of one of the dish's ingredients in one corner, and loose garnish in the other. */
export function drawProps(
  context: DrawingContext,
  dish: Dish,
  napkinSide: NapkinSide,
  undrawnCitrus?: Component,
): void {
  const { random } = context.canvas
  const bowlY = random.pickItem([-232, -232, 232])
  const candidates = [...dish.pieces, ...dish.blended]
  const [prop] = random.shuffleItems(
    candidates.filter(
      ({ form, role }) => PROP_FORMS.includes(form) || (role === 'herb' && form !== 'snippet'),
    ),
  )
  if (prop) {
    const canvas = context.canvas.moveTo({ x: -napkinSide * 330, y: bowlY })
    drawBowl({ ...context, canvas }, PROP_BOWL_RADIUS)
    const count = Math.round(clamp(15000 / getPieceArea(prop), 5, 70))
    scatterBatches(
      canvas,
      [{ component: { ...prop, isBrowned: false }, count }],
      createEllipse(PROP_BOWL_RADIUS - 18),
      { scale: 0.92 },
    )
  }
  const corner = context.canvas.moveTo({ x: -napkinSide * 305, y: -bowlY * 0.95 })
  const scatteredGarnish = undrawnCitrus ?? selectRoles(candidates, 'herb')[0] ?? prop
  if (!scatteredGarnish) return
  const batch = { component: scatteredGarnish, count: scatteredGarnish.role === 'citrus' ? 1 : 3 }
  scatterBatches(corner, [batch], createEllipse(52), { scale: 1.1 })
}
