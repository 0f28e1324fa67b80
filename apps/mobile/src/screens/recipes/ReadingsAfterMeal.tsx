export function ReadingsAfterMeal(_props: { recipeId: string }) {
  return null
}
