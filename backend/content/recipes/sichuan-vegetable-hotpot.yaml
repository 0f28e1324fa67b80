title: Sichuan vegetable hotpot
mealType: dinner
cuisine: Chinese
prepMinutes: 35
servings: 2
ingredients:
  firm tofu: 280 g
  Chinese leaf: 250 g
  oyster mushrooms: 150 g
  broccoli: 150 g
  sweet potatoes: 200 g
  garlic clove: 4
  fresh ginger: 20 g
  black bean sauce: 4 tsp
  gochugaru: 1 tbsp
  star anise: 2
  tahini: 15 g
  rice vinegar: 1 tbsp
  rapeseed oil: 2 tsp
steps:
  - Slice the garlic and ginger and fry gently in the oil for 2 minutes. Stir in the black bean sauce, gochugaru and star anise until fragrant, add 800 ml water and simmer for 10 minutes. Remove the star anise.
  - Slice the sweet potatoes and tofu, tear the mushrooms and Chinese leaf and cut the broccoli into florets.
  - Simmer the sweet potatoes in the broth for 6 minutes, then the tofu, mushrooms and broccoli for 4, and finally the leaves for 2.
  - Whisk the tahini with the vinegar and a spoonful of broth for dipping, and bring the pot to the table.
illustration: { layout: soup, blended: [] }
