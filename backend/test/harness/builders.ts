import type { StoredArticle } from '../../src/articles/schemas.js'
import type { StoredRecipe } from '../../src/recipes/schemas.js'

export function buildRecipe(overrides: Partial<StoredRecipe> = {}): StoredRecipe {
  return {
    id: 'soup',
    title: 'Soup',
    imagePath: 'images/soup.webp',
    imageKind: 'illustration',
    mealType: 'lunch',
    cuisine: 'Everyday',
    prepMinutes: 20,
    baseServings: 2,
    ingredients: [{ name: 'red lentils', quantity: 100, unit: 'g', aisle: 'grocery' }],
    steps: ['Simmer for 20 minutes.'],
    nutritionPerServing: {
      kcal: 176,
      carbsG: 26,
      sugarsG: 1,
      fibreG: 5,
      fatG: 1,
      satFatG: 0,
      proteinG: 12,
      saltG: 0,
    },
    mainProtein: 'pulse',
    tags: [],
    ...overrides,
  }
}

export function buildArticle(overrides: Partial<StoredArticle> = {}): StoredArticle {
  return {
    id: 'fibre.en',
    slug: 'fibre',
    language: 'en',
    section: 'diet',
    position: 1,
    icon: 'bean',
    title: 'Fibre',
    summary: 'Why it helps.',
    body: 'Text',
    ...overrides,
  }
}
