/** Returns numbers in [0, 1). */
export type RandomSource = () => number

const MODULUS = 2 ** 31 - 1
const MULTIPLIER = 48_271

/** The MINSTD generator. Equal seeds give equal sequences. */
export function createSeededRandom(seed: number): RandomSource {
  let state = (Math.abs(Math.trunc(seed)) % (MODULUS - 1)) + 1
  return () => {
    state = (state * MULTIPLIER) % MODULUS
    return state / MODULUS
  }
}
