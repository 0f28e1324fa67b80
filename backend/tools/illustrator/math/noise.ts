import { Random } from './Random.js'

const LATTICE_SIZE = 256
const LATTICE_MASK = LATTICE_SIZE - 1

function createLattice(): Readonly<Float32Array> {
  const random = new Random('noise')
  return Float32Array.from({ length: LATTICE_SIZE ** 2 }, () => random.getJitter(1))
}

const LATTICE = createLattice()

function readLattice(column: number, row: number): number {
  return LATTICE[(row & LATTICE_MASK) * LATTICE_SIZE + (column & LATTICE_MASK)] ?? 0
}

/** Value noise from -1 to 1, with features about one unit wide. */
export function sampleNoise(x: number, y: number): number {
  const column = Math.floor(x)
  const row = Math.floor(y)
  const fractionX = x - column
  const fractionY = y - row
  const u = fractionX * fractionX * (3 - 2 * fractionX)
  const v = fractionY * fractionY * (3 - 2 * fractionY)
  const top = readLattice(column, row) * (1 - u) + readLattice(column + 1, row) * u
  const bottom = readLattice(column, row + 1) * (1 - u) + readLattice(column + 1, row + 1) * u
  return top * (1 - v) + bottom * v
}

/** Three octaves of value noise, rotated against each other to hide the lattice. */
export function sampleFractal(x: number, y: number): number {
  return (
    sampleNoise(x, y) * 0.6 +
    sampleNoise(x * 1.6 + y * 1.3 + 17, y * 1.6 - x * 1.3) * 0.33 +
    sampleNoise(x * 2.4 - y * 3.7, y * 2.4 + x * 3.7 + 9) * 0.2
  )
}

/** 1 inside sparse specks and 0 elsewhere. A higher `threshold` gives fewer specks. */
export function sampleSpecks(x: number, y: number, threshold: number): number {
  const excess = sampleNoise(x * 0.8 + y * 0.6, y * 0.8 - x * 0.6) - threshold
  return excess <= 0 ? 0 : Math.min(1, excess * 10)
}

/** Worley noise: the distance to the nearest feature point. */
export function sampleCells(x: number, y: number): number {
  const centerColumn = Math.floor(x)
  const centerRow = Math.floor(y)
  let nearest = Infinity
  for (let row = centerRow - 1; row <= centerRow + 1; row++) {
    for (let column = centerColumn - 1; column <= centerColumn + 1; column++) {
      const u = column + 0.5 + readLattice(column, row) * 0.36 - x
      const v = row + 0.5 + readLattice(column + 85, row + 85) * 0.36 - y
      nearest = Math.min(nearest, u * u + v * v)
    }
  }
  return Math.sqrt(nearest)
}
