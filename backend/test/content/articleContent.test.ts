import { describe, expect, it } from 'vitest'
import { articleSchema } from '../../src/articles/schemas.js'
import { CONTENT_DIRECTORY } from '../../src/content/contentDirectory.js'
import { loadArticles } from '../../src/content/loadArticles.js'
import { languageSchema } from '../../src/language.js'

const articles = loadArticles(CONTENT_DIRECTORY)

/** Counts whitespace-separated tokens, excluding Markdown markers and standalone punctuation. */
function countWords(markdown: string): number {
  return markdown.split(/\s+/).filter((token) => /[\p{L}\p{N}]/u.test(token)).length
}

describe.each(languageSchema.options)('articles in language %s', (language) => {
  it.each(articleSchema.shape.section.options)('fill positions 1 to 12 of %s', (section) => {
    const positions = articles
      .filter((article) => article.language === language && article.section === section)
      .map((article) => article.position)
      .sort((left, right) => left - right)

    expect(positions).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12])
  })
})

describe.each(articles)('article $id', ({ slug, language, section, position, icon, body }) => {
  it('has a translation with the same section, position and icon', () => {
    const translation = articles.find(
      (article) => article.slug === slug && article.language !== language,
    )

    expect(translation).toMatchObject({ section, position, icon })
  })

  it('has 300 to 600 words', () => {
    const wordCount = countWords(body)

    expect(wordCount).toBeGreaterThanOrEqual(300)
    expect(wordCount).toBeLessThanOrEqual(600)
  })

  it('ends with a list of sources', () => {
    expect(body).toMatch(/\n## Sources\n(\n- .+)+$/)
  })
})
