title: Farmer's breakfast with gherkins
mealType: breakfast
cuisine: German
prepMinutes: 30
servings: 2
ingredients:
  new potatoes: 280 g
  egg: 4
  lean back bacon: 50 g
  onion: 1
  gherkins: 40 g
  rapeseed oil: 2 tsp
  dried marjoram: 1 tsp
  fresh chives: 5 g
  black pepper: 0.25 tsp
steps:
  - Slice the potatoes as thick as a pound coin, boil for 6 minutes and drain well.
  - Fry in the oil over a medium-high heat for 5 minutes. Add the diced onion, chopped bacon and marjoram and fry for 6 minutes, until browned.
  - Beat the eggs with the pepper, pour over and cook gently for 4 minutes, nudging them until set.
  - Fold on to plates and serve with the snipped chives and sliced gherkins.
illustration: { layout: omelette, blended: [egg] }
