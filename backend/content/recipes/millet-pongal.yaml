title: Millet pongal
mealType: breakfast
cuisine: Indian
prepMinutes: 35
servings: 2
ingredients:
  millet: 65 g
  dried moong dal: 65 g
  fresh ginger: 15 g
  pumpkin seeds: 15 g
  rapeseed oil: 1 tbsp
  cumin seeds: 1 tsp
  black pepper: 0.75 tsp
  curry leaf: 10
  salt: 0.25 tsp
steps:
  - Toast the dal and millet in a dry saucepan over a medium heat for 3 minutes, then rinse.
  - Return to the pan with the salt and 650 ml water. Cover and simmer for 25 minutes, until soft enough to mash with a spoon.
  - Heat the oil and fry the cumin, coarsely ground pepper, chopped ginger, pumpkin seeds and curry leaves for a minute.
  - Stir half into the pongal and spoon the rest on top.
illustration: { layout: porridge, blended: [millet, dried moong dal] }
