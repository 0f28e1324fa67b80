import type { Color } from '../math/color.js'

/** The surface at one sample. The rasteriser reuses one instance to avoid allocating per pixel. */
export class Material {
  red = 0.5
  green = 0.5
  blue = 0.5
  gloss = 0.5
  alpha = 0.5

  setSurface(color: Color, gloss: number): void {
    this.red = (color >> 16) / 255
    this.green = ((color >> 8) & 255) / 255
    this.blue = (color & 255) / 255
    this.gloss = gloss
  }

  /** `amount` is clamped to 0..1. */
  mixColor(color: Color, amount: number): void {
    if (amount <= 0) return
    const weight = amount > 1 ? 1 : amount
    this.red += ((color >> 16) / 255 - this.red) * weight
    this.green += (((color >> 8) & 255) / 255 - this.green) * weight
    this.blue += ((color & 255) / 255 - this.blue) * weight
  }

  /** Multiplies by `color`, as a translucent film does. */
  stainColor(color: Color, amount: number): void {
    this.red *= 1 + ((color >> 16) / 255 - 1) * amount
    this.green *= 1 + (((color >> 8) & 255) / 255 - 1) * amount
    this.blue *= 1 + ((color & 255) / 255 - 1) * amount
  }

  scaleColor(factor: number): void {
    this.red *= factor
    this.green *= factor
    this.blue *= factor
  }
}
