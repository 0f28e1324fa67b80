title: Piyaz with tahini dressing
mealType: lunch
cuisine: Turkish
prepMinutes: 12
servings: 2
ingredients:
  tinned cannellini beans (drained): 360 g
  tomato: 2
  red onion: 0.5
  fresh parsley: 20 g
  tahini: 35 g
  lemon: 1
  white wine vinegar: 2 tsp
  garlic clove: 1
  sumac: 1 tsp
  olive oil: 2 tsp
  salt: 0.125 tsp
steps:
  - Slice the onion finely and rub with the sumac and salt until limp.
  - Mash a spoonful of the rinsed beans with the crushed garlic. Whisk in the tahini, lemon juice, vinegar and about 4 tbsp warm water to make a thin sauce.
  - Stir in the remaining beans and spread in shallow bowls.
  - Top with the diced tomatoes, onion and chopped parsley and drizzle with the oil.
illustration: { layout: salad, blended: [tahini] }
