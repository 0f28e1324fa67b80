import type { Article } from '../../src'
import { NOW } from '../support/builders'

export function buildArticle({
  slug = 'plate-method',
  language = 'en',
  ...overrides
}: Partial<Article> = {}): Article {
  return {
    id: `${slug}.${language}`,
    slug,
    language,
    section: 'diet',
    position: 1,
    icon: 'plate',
    title: 'The plate method',
    summary: 'A short summary.',
    body: 'A short body.',
    updatedAt: NOW,
    ...overrides,
  }
}
