title: Turmeric tofu scramble
mealType: breakfast
cuisine: Everyday
prepMinutes: 15
servings: 2
ingredients:
  firm tofu: 300 g
  cherry tomatoes: 150 g
  spinach: 100 g
  spring onion: 3
  nutritional yeast: 1 tbsp
  olive oil: 2 tsp
  ground turmeric: 0.5 tsp
  garlic granules: 0.5 tsp
  salt: 0.25 tsp
  black pepper: 0.25 tsp
steps:
  - Stir the turmeric, nutritional yeast, garlic granules, salt and pepper into 5 tbsp water.
  - Fry the sliced spring onions and halved tomatoes in the oil over a medium heat for 2 minutes.
  - Crumble in the drained tofu in soft chunks and cook for 4 minutes. Pour in the spiced water and stir until evenly golden.
  - Fold in the spinach and serve as soon as it wilts.
illustration: { layout: scramble, blended: [firm tofu] }
