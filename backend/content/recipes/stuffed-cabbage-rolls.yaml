title: Stuffed cabbage rolls
mealType: dinner
cuisine: Polish
prepMinutes: 95
servings: 4
ingredients:
  Savoy cabbage: 700 g
  lean pork mince: 450 g
  buckwheat: 120 g
  passata: 500 g
  onion: 1
  garlic clove: 2
  dried marjoram: 1 tbsp
  fresh dill: 10 g
  rapeseed oil: 2 tbsp
  salt: 0.5 tsp
  black pepper: 0.5 tsp
steps:
  - Heat the oven to 180 °C (160 °C fan). Boil the buckwheat for 8 minutes. Blanch the large cabbage leaves for 3 minutes and pare down their ribs; shred the heart into a casserole.
  - Soften the chopped onion and garlic in the oil over a medium heat for 6 minutes. Cool and mix with the pork, drained buckwheat, marjoram, salt and pepper.
  - Roll the filling in the leaves, tucking in the sides, and pack seam down in the casserole.
  - Add the passata and 250 ml water, cover and bake for 1 hour until tender and cooked through. Scatter with the dill.
illustration: { layout: stuffed, blended: [passata] }
