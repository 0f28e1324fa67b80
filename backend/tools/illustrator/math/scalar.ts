export const TAU = Math.PI * 2
/** Successive multiples spread evenly around a circle. */
export const GOLDEN_ANGLE = 2.4

export function clamp(value: number, low = 0, high = 1): number {
  return value < low ? low : value > high ? high : value
}

/** Eases from 0 at `from` to 1 at `to`; `from` may be greater than `to`. */
export function smoothStep(from: number, to: number, value: number): number {
  const t = clamp((value - from) / (to - from))
  return t * t * (3 - 2 * t)
}

/** Math.hypot is several times slower, and this runs for every pixel. */
export function getLength(x: number, y: number): number {
  return Math.sqrt(x * x + y * y)
}

/** Height of a unit hemisphere at `distance` from its centre. */
export function getDomeHeight(distance: number): number {
  return Math.sqrt(Math.max(0, 1 - distance * distance))
}

/** Rises from 0 at an outline to 1 at `radius` inside it, along a quarter circle. */
export function getBevelHeight(inset: number, radius: number): number {
  return getDomeHeight(1 - Math.min(1, inset / radius))
}

/** Signed distance to the outline of a rounded box, positive inside. */
export function getBoxInset(
  x: number,
  y: number,
  halfWidth: number,
  halfHeight: number,
  radius: number,
): number {
  const u = Math.abs(x) - halfWidth + radius
  const v = Math.abs(y) - halfHeight + radius
  return radius - getLength(Math.max(u, 0), Math.max(v, 0)) - Math.min(Math.max(u, v), 0)
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0)
}
