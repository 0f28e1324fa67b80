title: Poached haddock on wilted spinach
mealType: breakfast
cuisine: British
prepMinutes: 15
servings: 2
ingredients:
  haddock fillet: 220 g
  spinach: 200 g
  egg: 2
  slice of wholemeal bread: 2
  semi-skimmed milk: 200 ml
  bay leaf: 1
  olive oil: 1 tsp
  black pepper: 0.25 tsp
steps:
  - Bring the milk and bay leaf to a bare simmer. Add the haddock, cover and poach for 5 minutes, until it flakes.
  - Meanwhile, poach the eggs in gently simmering water for 3 minutes and toast the bread.
  - Wilt the spinach in the oil over a medium heat for 2 minutes and press out the liquid.
  - Set the fish and eggs on the spinach, moisten with a little poaching milk, add the pepper and serve with the toast.
illustration: { layout: plate, blended: [] }
