import { createHash, createHmac, randomBytes, randomInt } from 'node:crypto'

export function generateRandomCode(): string {
  return String(randomInt(1_000_000)).padStart(6, '0')
}

export function generateToken(): string {
  return randomBytes(32).toString('base64url')
}

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex')
}

/** For low-entropy values (codes, addresses), whose plain hash could be reversed by enumeration. */
export function computeKeyedHash(secret: string, value: string): string {
  return createHmac('sha256', secret).update(value).digest('hex')
}
