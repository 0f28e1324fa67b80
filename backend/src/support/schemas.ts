import { z } from 'zod'
import { emailSchema } from '../auth/schemas.js'

export const supportMessageSchema = z
  .object({
    email: emailSchema,
    message: z
      .string()
      .trim()
      .min(1)
      .max(5000)
      .refine((text) => !text.includes('\0'), 'must not contain NUL'),
  })
  .meta({ id: 'SupportMessage' })

export type SupportMessage = z.infer<typeof supportMessageSchema>
