title: Vegetable yakisoba
mealType: lunch
cuisine: Japanese
prepMinutes: 18
servings: 2
ingredients:
  wholewheat noodles: 110 g
  white cabbage: 200 g
  shiitake mushrooms: 140 g
  carrot: 1
  onion: 0.5
  frozen edamame beans: 100 g
  reduced-salt soy sauce: 5 tsp
  mirin: 2 tsp
  tomato purée: 2 tsp
  rice vinegar: 2 tsp
  rapeseed oil: 1 tbsp
  nori sheet: 1
steps:
  - Boil the noodles and edamame for 4 minutes, then rinse and drain. Mix the soy sauce, mirin, tomato purée and vinegar.
  - Cut the cabbage into squares and thinly slice the mushrooms, carrot and onion. Stir-fry in the oil over a high heat for 5 minutes until singed.
  - Add the noodles and edamame and leave for 1 minute to catch, then pour in the sauce and toss for 2 minutes.
  - Crumble the nori over the top.
illustration: { layout: noodles, blended: [] }
