export * from './planIngredients'
export * from './shoppingItem'
