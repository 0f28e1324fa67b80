title: Courgette carbonara
mealType: dinner
cuisine: Italian
prepMinutes: 20
servings: 2
ingredients:
  wholewheat spaghetti: 130 g
  courgette: 2
  egg: 2
  reduced-fat Cheddar: 40 g
  nutritional yeast: 1 tbsp
  garlic clove: 2
  olive oil: 1 tbsp
  black pepper: 1 tsp
  salt: 0.125 tsp
steps:
  - Boil the spaghetti for 10 minutes, then drain, keeping a mug of the water.
  - Meanwhile, slice the courgettes into thin half-moons and fry in the oil with the salt over a high heat for 8 minutes until well browned. Add the chopped garlic for the last minute.
  - Beat the eggs with the finely grated cheese, yeast and pepper.
  - Toss the pasta with the courgettes, take off the heat and pour in the eggs with a good splash of the hot water. Stir briskly until thick and glossy.
illustration: { layout: noodles, blended: [egg] }
