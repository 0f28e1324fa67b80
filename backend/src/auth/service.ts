import { runTransaction } from '../database/pool.js'
import type { Dependencies } from '../dependencies.js'
import { HttpError } from '../http/errors.js'
import { attemptCode, replaceCode } from './codeRepository.js'
import type { CodeRequest, CodeVerification, SignInResult } from './schemas.js'
import { computeKeyedHash, generateToken, hashToken } from './secrets.js'
import { insertSession } from './sessionRepository.js'
import { buildSignInMail } from './signInMail.js'
import { findOrCreateUser } from './userRepository.js'

function hashCode(secret: string, email: string, code: string) {
  return {
    emailHash: computeKeyedHash(secret, email),
    codeHash: computeKeyedHash(secret, `${email} ${code}`),
  }
}

export async function sendSignInCode(
  { pool, settings, rateLimiter, sendMail, generateCode }: Dependencies,
  { email, language = 'en' }: CodeRequest,
): Promise<void> {
  await rateLimiter.consume('codeResend', email)
  await rateLimiter.consume('codeRequestsPerAddress', email)

  const code = generateCode(email)
  await replaceCode(pool, hashCode(settings.authSecret, email, code))
  try {
    await sendMail(buildSignInMail(email, code, language))
  } catch (error) {
    await Promise.all([
      rateLimiter.refund('codeResend', email),
      rateLimiter.refund('codeRequestsPerAddress', email),
    ])
    throw error
  }
}

export async function verifySignInCode(
  { pool, settings, rateLimiter }: Dependencies,
  { email, code }: CodeVerification,
): Promise<SignInResult> {
  // Counted before the attempt and refunded on success, so concurrent guesses cannot overshoot.
  await rateLimiter.consume('codeFailuresPerAddress', email)

  const token = generateToken()
  const attempt = await runTransaction(pool, async (client) => {
    const outcome = await attemptCode(client, hashCode(settings.authSecret, email, code))
    if (outcome !== 'accepted') return { outcome }
    const user = await findOrCreateUser(client, email)
    await insertSession(client, { tokenHash: hashToken(token), userId: user.userId })
    return { outcome, user }
  })
  if (attempt.outcome !== 'accepted')
    throw new HttpError(attempt.outcome, 'The sign-in code was rejected')

  await rateLimiter.refund('codeFailuresPerAddress', email)
  return { token, ...attempt.user }
}
