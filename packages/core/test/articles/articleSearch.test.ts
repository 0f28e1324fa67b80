import { buildArticleIndex, searchArticles, type Article } from '../../src'
import { buildArticle } from './buildArticle'

const findMatches = (articles: Article[], query: string) =>
  searchArticles(buildArticleIndex(articles), query)

describe('searchArticles', () => {
  it.each(['title', 'summary', 'body'])('matches a word in the %s', (field) => {
    const article = buildArticle({ [field]: 'Eat more **lentils**.' })

    expect(findMatches([buildArticle(), article], 'lentils')).toEqual([article])
  })

  it('ranks title matches before body matches', () => {
    const bodyMatch = buildArticle({ body: 'Oats have fibre.' })
    const titleMatch = buildArticle({ title: 'Why fibre helps' })

    expect(findMatches([bodyMatch, titleMatch], 'fibre')).toEqual([titleMatch, bodyMatch])
  })

  it.each(['assiette', "l'assiette", 'METHODE assiette'])(
    'matches “La méthode de l’assiette” with the query %s',
    (query) => {
      const article = buildArticle({ title: 'La méthode de l’assiette' })

      expect(findMatches([article], query)).toEqual([article])
    },
  )

  it('requires every word of the query', () => {
    expect(findMatches([buildArticle({ title: 'The plate method' })], 'plate salt')).toEqual([])
  })
})
