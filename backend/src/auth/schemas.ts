import { z } from 'zod'
import { languageSchema } from '../language.js'

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email())

export const codeRequestSchema = z
  .object({ email: emailSchema, language: languageSchema.optional() })
  .meta({ id: 'CodeRequest' })

export const codeVerificationSchema = z
  .object({ email: emailSchema, code: z.string().regex(/^\d{6}$/) })
  .meta({ id: 'CodeVerification' })

export const signInResultSchema = z
  .strictObject({ token: z.string(), userId: z.uuid(), isNew: z.boolean() })
  .meta({ id: 'SignInResult' })

export type CodeRequest = z.infer<typeof codeRequestSchema>
export type CodeVerification = z.infer<typeof codeVerificationSchema>
export type SignInResult = z.infer<typeof signInResultSchema>
