import { en } from '../../src/i18n/en'
import { fr } from '../../src/i18n/fr'

/** Flattens nested resources into pairs of a dotted key and its text. */
function flattenResources(resources: object, keyPrefix = ''): [string, string][] {
  return Object.entries(resources).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string'
      ? [[keyPrefix + key, value]]
      : flattenResources(value, `${keyPrefix}${key}.`),
  )
}

/** Returns a `key: variable` entry for each interpolation variable that a text uses. */
function listInterpolations(resources: object): string[] {
  const interpolations = flattenResources(resources).flatMap(([key, text]) =>
    Array.from(text.matchAll(/\{\{\s*(\w+)/g), ([, variable]) => `${key}: ${variable}`),
  )
  // A singular form may spell its number out in one language only.
  return [...new Set(interpolations)].filter((entry) => !entry.endsWith('_one: count')).sort()
}

describe('the French resources', () => {
  it('use the same interpolation variables as the English ones', () => {
    expect(listInterpolations(fr)).toEqual(listInterpolations(en))
  })

  it('have no breaking space before a colon, semicolon, question or exclamation mark', () => {
    expect(flattenResources(fr).filter(([, text]) => / [:;?!]/.test(text))).toEqual([])
  })
})
