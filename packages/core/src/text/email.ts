import { z } from 'zod'

/** Yields the address trimmed and in lower case, as the server compares it. */
export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email())
