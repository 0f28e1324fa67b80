import { MGDL_PER_MMOL, READING_LIMITS } from '../glucose'
import { hasBit, toSigned } from './bytes'
import type { Measurement, Sample } from './packets'

const SFLOAT_POSITIVE_INFINITY = 0x07fe
const SFLOAT_NEGATIVE_INFINITY = 0x0802
/** NaN, "not at this resolution" and a reserved word. */
const SFLOAT_NON_NUMBERS = [0x07ff, 0x0800, 0x0801]

const STATUS_BITS = { resultTooHigh: 5, resultTooLow: 6, timeFault: 11 }

/** The status bits that invalidate a result, each with the Glucose Feature bit that enables it. */
const FAULTS = {
  sensorMalfunction: { statusBit: 1, featureBit: 1 },
  insufficientSample: { statusBit: 2, featureBit: 2 },
  stripInsertionError: { statusBit: 3, featureBit: 3 },
  wrongStripType: { statusBit: 4, featureBit: 4 },
  temperatureTooHigh: { statusBit: 7, featureBit: 6 },
  temperatureTooLow: { statusBit: 8, featureBit: 6 },
  stripRemovedEarly: { statusBit: 9, featureBit: 7 },
  generalFault: { statusBit: 10, featureBit: 8 },
}
const TIME_FAULT = { statusBit: STATUS_BITS.timeFault, featureBit: 9 }

/** What meters display as HI and LO. */
export type ExceededLimit = 'high' | 'low'

/**
 * Returns the status bits to honour on a meter with these Glucose Feature (0x2A51) bits. HI and LO
 * are always honoured, since the number sent with them is not a measurement.
 */
export function getSensorStatusMask(features: number): number {
  return [...Object.values(FAULTS), TIME_FAULT]
    .filter(({ featureBit }) => !hasBit(features, featureBit))
    .reduce((mask, { statusBit }) => mask & ~(1 << statusBit), 0xffff)
}

export function hasTimeFault({ sensorStatus }: Measurement): boolean {
  return hasBit(sensorStatus, STATUS_BITS.timeFault)
}

/** Returns whole mg/dL, or null for a concentration that is negative or not a number. */
function convertToMgdl({ concentration, isMolar }: Sample): number | null {
  const mantissa = toSigned(concentration, 12)
  if (SFLOAT_NON_NUMBERS.includes(concentration) || mantissa < 0) return null

  // One power of ten from the summed exponents: scaling twice turns 600 into 599.9999999999999.
  const exponent = toSigned(concentration >> 12, 4) + (isMolar ? 3 : 5)
  const significand = mantissa * (isMolar ? MGDL_PER_MMOL : 1)
  return Math.round(exponent < 0 ? significand / 10 ** -exponent : significand * 10 ** exponent)
}

/** Returns the value in mg/dL, the limit that it exceeds, or null when there is no usable value. */
export function evaluateSample({
  sample,
  sensorStatus,
}: Measurement): number | ExceededLimit | null {
  if (hasBit(sensorStatus, STATUS_BITS.resultTooHigh)) return 'high'
  if (hasBit(sensorStatus, STATUS_BITS.resultTooLow)) return 'low'
  if (sample?.concentration === SFLOAT_POSITIVE_INFINITY) return 'high'
  if (sample?.concentration === SFLOAT_NEGATIVE_INFINITY) return 'low'

  const hasFault = Object.values(FAULTS).some(({ statusBit }) => hasBit(sensorStatus, statusBit))
  const valueMgdl = sample && !hasFault ? convertToMgdl(sample) : null
  if (valueMgdl === null) return null
  if (valueMgdl > READING_LIMITS.maxMgdl) return 'high'
  return valueMgdl < READING_LIMITS.minMgdl ? 'low' : valueMgdl
}
