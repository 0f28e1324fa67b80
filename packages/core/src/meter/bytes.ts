// GATT integers are little-endian. Callers check the length: a missing byte reads as 0.

export function readUint8(bytes: Uint8Array, index: number): number {
  return bytes[index] ?? 0
}

export function readUint16(bytes: Uint8Array, index: number): number {
  return readUint8(bytes, index) | (readUint8(bytes, index + 1) << 8)
}

/** Interprets the lowest `bitCount` bits of `value` as two's complement. */
export function toSigned(value: number, bitCount: number): number {
  const shift = 32 - bitCount
  return (value << shift) >> shift
}

export function hasBit(value: number, bitIndex: number): boolean {
  return (value & (1 << bitIndex)) !== 0
}
