import { z } from 'zod'
import { createPageSchema, syncQueryShape } from '../catalogue/schemas.js'
import { languageSchema } from '../language.js'

export const articleSchema = z
  .strictObject({
    id: z.string(),
    slug: z.string().describe('Shared by the translations of one article.'),
    language: languageSchema,
    section: z.enum(['diet', 'diabetes']),
    position: z.int().describe('The reading order within the section.'),
    icon: z.string(),
    title: z.string(),
    summary: z.string(),
    body: z.string().describe('Markdown.'),
    updatedAt: z.iso.datetime(),
  })
  .meta({ id: 'Article' })

export const articleQuerySchema = z.object({
  since: z.iso.datetime({ offset: true }).optional(),
  ...syncQueryShape,
})

export const articlePageSchema = createPageSchema(articleSchema).meta({ id: 'ArticlePage' })

export type StoredArticle = Omit<z.infer<typeof articleSchema>, 'updatedAt'>
