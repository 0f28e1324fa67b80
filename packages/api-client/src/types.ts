import type { components } from './schema.generated'

type Schemas = components['schemas']

export type Recipe = Schemas['Recipe']
export type RecipeIngredient = Schemas['RecipeIngredient']
export type Nutrition = Schemas['Nutrition']
export type Article = Schemas['Article']
export type Product = Schemas['Product']
export type ProductNutrition = Schemas['ProductNutrition']
export type CodeRequest = Schemas['CodeRequest']
export type CodeVerification = Schemas['CodeVerification']
export type SignInResult = Schemas['SignInResult']
export type SupportMessage = Schemas['SupportMessage']

export type CataloguePage<Item> = Omit<Schemas['RecipePage'], 'items'> & { items: Item[] }

export interface CatalogueQuery {
  since?: string
  importId?: string
}
