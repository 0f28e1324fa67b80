import fc from 'fast-check'
import { addDays, chooseDailyArticle, findNextArticle, selectTranslations } from '../../src'
import { TODAY } from '../support/builders'
import { buildArticle } from './buildArticle'

const FIRST_DIET = buildArticle({ slug: 'plate', section: 'diet', position: 1 })
const SECOND_DIET = buildArticle({ slug: 'salt', section: 'diet', position: 2 })
const FIRST_DIABETES = buildArticle({ slug: 'hba1c', section: 'diabetes', position: 1 })
const SORTED_ARTICLES = [FIRST_DIET, FIRST_DIABETES, SECOND_DIET]

describe('selectTranslations', () => {
  const english = buildArticle({ language: 'en' })
  const french = buildArticle({ language: 'fr' })

  it.each([
    ['en', english],
    ['fr', french],
  ] as const)('keeps only the %s translation', (language, expected) => {
    expect(selectTranslations([english, french], language)).toEqual([expected])
  })

  it('falls back to the other language when a translation is missing', () => {
    expect(selectTranslations([english], 'fr')).toEqual([english])
  })

  it('sorts by position and then by section', () => {
    const articles = [SECOND_DIET, FIRST_DIABETES, FIRST_DIET]

    expect(selectTranslations(articles, 'en')).toEqual(SORTED_ARTICLES)
  })
})

describe('chooseDailyArticle', () => {
  it('returns undefined when there are no articles', () => {
    expect(chooseDailyArticle([], TODAY)).toBeUndefined()
  })

  it('returns every article once before it repeats one', () => {
    const property = fc.property(
      fc.integer({ min: 1, max: 30 }),
      fc.nat(3650),
      (articleCount, dayOffset) => {
        const articles = Array.from({ length: articleCount }, (_, index) =>
          buildArticle({ slug: `article-${index}` }),
        )

        const chosenArticles = articles.map((_, index) =>
          chooseDailyArticle(articles, addDays(TODAY, dayOffset + index)),
        )

        expect(new Set(chosenArticles)).toEqual(new Set(articles))
      },
    )

    fc.assert(property, { seed: 7 })
  })
})

describe('findNextArticle', () => {
  it('skips the articles of the other section', () => {
    expect(findNextArticle(SORTED_ARTICLES, FIRST_DIET)).toBe(SECOND_DIET)
  })

  it('returns undefined for the last article of a section', () => {
    expect(findNextArticle(SORTED_ARTICLES, FIRST_DIABETES)).toBeUndefined()
  })
})
