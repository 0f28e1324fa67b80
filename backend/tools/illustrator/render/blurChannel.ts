import { createChannel, FIELD_HEIGHT, FIELD_WIDTH, readChannel } from './HeightField.js'

function blurRows(source: Float32Array, target: Float32Array, radius: number): void {
  const weight = 1 / (2 * radius + 1)
  for (let row = 0; row < FIELD_HEIGHT; row++) {
    const offset = row * FIELD_WIDTH
    let sum = 0
    for (let column = -radius; column <= radius; column++) {
      sum += readChannel(source, offset + Math.max(0, column))
    }
    for (let column = 0; column < FIELD_WIDTH; column++) {
      target[offset + column] = sum * weight
      sum += readChannel(source, offset + Math.min(FIELD_WIDTH - 1, column + radius + 1))
      sum -= readChannel(source, offset + Math.max(0, column - radius))
    }
  }
}

/** Keeps a running sum per column, so that memory is read in row order. */
function blurColumns(source: Float32Array, target: Float32Array, radius: number): void {
  const weight = 1 / (2 * radius + 1)
  const sums = new Float32Array(FIELD_WIDTH)
  for (let row = -radius; row <= radius; row++) {
    const offset = Math.max(0, row) * FIELD_WIDTH
    for (let column = 0; column < FIELD_WIDTH; column++) {
      sums[column] = readChannel(sums, column) + readChannel(source, offset + column)
    }
  }
  for (let row = 0; row < FIELD_HEIGHT; row++) {
    const addedOffset = Math.min(FIELD_HEIGHT - 1, row + radius + 1) * FIELD_WIDTH
    const removedOffset = Math.max(0, row - radius) * FIELD_WIDTH
    for (let column = 0; column < FIELD_WIDTH; column++) {
      const sum = readChannel(sums, column)
      target[row * FIELD_WIDTH + column] = sum * weight
      sums[column] =
        sum +
        readChannel(source, addedOffset + column) -
        readChannel(source, removedOffset + column)
    }
  }
}

/** Two box blurs of `radius` samples, which approximate a Gaussian. */
export function blurChannel(source: Float32Array, radius: number): Float32Array {
  const scratch = createChannel()
  const result = createChannel()
  blurRows(source, scratch, radius)
  blurColumns(scratch, result, radius)
  blurRows(result, scratch, radius)
  blurColumns(scratch, result, radius)
  return result
}
