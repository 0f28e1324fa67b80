title: Cold sesame noodles
mealType: lunch
cuisine: Chinese
prepMinutes: 15
servings: 2
ingredients:
  wholewheat noodles: 100 g
  frozen edamame beans: 120 g
  cucumber: 0.7
  beansprouts: 100 g
  spring onion: 2
  tahini: 35 g
  reduced-salt soy sauce: 4 tsp
  rice vinegar: 1 tbsp
  toasted sesame oil: 1 tsp
  garlic clove: 1
  chilli flakes: 0.5 tsp
steps:
  - Boil the noodles and edamame for 5 minutes, adding the beansprouts for the last 2. Rinse until cold, drain well and toss with the oil.
  - Stir the tahini with the soy sauce, vinegar and grated garlic, then add cold water a spoonful at a time until smooth and pourable.
  - Toss the noodles in the sauce and divide between bowls.
  - Top with the cucumber, cut into fine strips, the sliced spring onions and chilli.
illustration: { layout: noodles, blended: [tahini] }
