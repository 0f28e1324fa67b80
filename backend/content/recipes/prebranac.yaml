title: Prebranac
mealType: dinner
cuisine: Serbian
prepMinutes: 80
servings: 4
ingredients:
  tinned butter beans (drained): 760 g
  onion: 4
  white cabbage: 300 g
  garlic clove: 3
  paprika: 1 tbsp
  smoked paprika: 1 tsp
  bay leaf: 3
  cider vinegar: 2 tbsp
  rapeseed oil: 4 tbsp
  salt: 0.125 tsp
  black pepper: 0.5 tsp
steps:
  - Slice the onions thinly and cook in the oil over a medium-low heat for 25 minutes until meltingly soft. Stir in the chopped garlic, both paprikas and the pepper.
  - Heat the oven to 190 °C (170 °C fan). Layer the rinsed beans and onions in an earthenware dish, tucking in the bay.
  - Add water to come just below the top layer and bake for 45 minutes until a brown crust forms. Pick out the bay.
  - Shred the cabbage finely, knead with the salt and vinegar and serve on the side.
illustration: { layout: gratin, blended: [] }
