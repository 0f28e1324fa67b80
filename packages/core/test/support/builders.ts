import {
  createDefaultPreferences,
  type GlucoseReading,
  type Hba1cReading,
  type PlanEntry,
  type Profile,
  type Recipe,
  type RecipeIngredient,
  type ShoppingItem,
} from '../../src'

/** Wednesday. Tests run in Europe/London, which equals UTC in January. */
export const NOW = '2027-01-13T07:30:00.000Z'
export const TODAY = '2027-01-13'
export const CURRENT_WEEK = { startDate: '2027-01-11', endDate: '2027-01-17' }

let lastId = 0
const createId = (prefix: string) => `${prefix}-${(lastId += 1)}`

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    ...createDefaultPreferences('mgdl'),
    id: 'profile',
    userId: 'user',
    disclaimerAcceptedAt: NOW,
    ...overrides,
  }
}

export function buildIngredient(overrides: Partial<RecipeIngredient> = {}): RecipeIngredient {
  return { name: 'red lentils', quantity: 100, unit: 'g', aisle: 'grocery', ...overrides }
}

export function buildRecipe({
  carbsG = 30,
  ...overrides
}: Partial<Recipe> & { carbsG?: number } = {}): Recipe {
  return {
    id: createId('recipe'),
    title: 'Lentil soup',
    imageUrl: 'https://api.example.com/images/soup.webp',
    imageKind: 'illustration',
    mealType: 'dinner',
    cuisine: 'Everyday',
    prepMinutes: 20,
    baseServings: 2,
    ingredients: [buildIngredient()],
    steps: ['Rinse the lentils.', 'Simmer for 20 minutes.'],
    nutritionPerServing: {
      kcal: 400,
      carbsG,
      sugarsG: 4,
      fibreG: 9,
      fatG: 12,
      satFatG: 2,
      proteinG: 21,
      saltG: 1,
    },
    mainProtein: null,
    tags: [],
    version: 1,
    ...overrides,
  }
}

export function buildPlanEntry(overrides: Partial<PlanEntry> = {}): PlanEntry {
  return {
    id: createId('entry'),
    date: TODAY,
    slot: 4,
    recipeId: null,
    freeText: null,
    servings: 2,
    isLeftover: false,
    ...overrides,
  }
}

export function buildShoppingItem(overrides: Partial<ShoppingItem> = {}): ShoppingItem {
  return {
    id: createId('item'),
    name: 'Green tea',
    quantity: null,
    unit: null,
    aisle: 'other',
    checked: false,
    source: 'manual',
    origin: null,
    createdAt: NOW,
    ...overrides,
  }
}

export function buildGlucoseReading(overrides: Partial<GlucoseReading> = {}): GlucoseReading {
  return {
    id: createId('reading'),
    type: 'glucose',
    valueMgdl: 126,
    takenAt: NOW,
    utcOffsetMinutes: 0,
    context: 'fasting',
    note: null,
    source: 'manual',
    meterId: null,
    meterSequence: null,
    meal: null,
    ...overrides,
  }
}

export function buildHba1cReading(overrides: Partial<Hba1cReading> = {}): Hba1cReading {
  return {
    id: createId('reading'),
    type: 'hba1c',
    valuePercent: 7.2,
    valueMmolMol: null,
    takenAt: NOW,
    utcOffsetMinutes: 0,
    note: null,
    ...overrides,
  }
}
