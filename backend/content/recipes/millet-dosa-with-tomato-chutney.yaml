title: Millet dosa with tomato chutney
mealType: breakfast
cuisine: Indian
prepMinutes: 270
servings: 2
ingredients:
  millet: 70 g
  dried moong dal: 50 g
  tomato: 3
  shallot: 1
  garlic clove: 2
  red chilli: 1
  rapeseed oil: 1 tbsp
  mustard seeds: 0.5 tsp
  ground fenugreek: 0.25 tsp
  salt: 0.25 tsp
steps:
  - Soak the millet and dal for 4 hours. Drain and blend with the fenugreek, half the salt and 160 ml water until very smooth.
  - Pop the mustard seeds in a third of the oil. Add the chopped shallot, garlic, chilli, tomatoes and remaining salt, cook for 10 minutes and mash.
  - Spiral a ladleful of batter thinly over a non-stick pan on a medium heat. Dot with oil and cook for 3 minutes, until crisp, then flip briefly.
  - Repeat and serve with the chutney.
illustration: { layout: pancakes, blended: [millet, dried moong dal] }
