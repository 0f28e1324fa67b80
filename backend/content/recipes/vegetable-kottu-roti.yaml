title: Vegetable kottu roti
mealType: lunch
cuisine: Sri Lankan
prepMinutes: 20
servings: 2
ingredients:
  wholemeal chapati: 2
  egg: 3
  white cabbage: 180 g
  leek: 1
  carrot: 1
  tomato: 1
  green chilli: 1
  fresh ginger: 10 g
  curry leaf: 10
  curry powder: 1 tbsp
  lime: 0.5
  rapeseed oil: 1 tbsp
  salt: 0.25 tsp
steps:
  - Roll up the chapatis and cut into ribbons. Shred the cabbage, leek and carrot.
  - Fry the curry leaves, chopped ginger and chilli in the oil over a high heat for 30 seconds. Add the shredded vegetables and stir-fry for 4 minutes, then the chopped tomato, curry powder and salt.
  - Push aside and scramble the eggs in the gap until set.
  - Add the chapati and 3 tbsp water. Chop and toss with a spatula for 2 minutes, then squeeze over the lime.
illustration: { layout: stir_fry, blended: [] }
