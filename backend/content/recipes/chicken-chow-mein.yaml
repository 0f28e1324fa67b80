title: Chicken chow mein
mealType: dinner
cuisine: Chinese
prepMinutes: 20
servings: 2
ingredients:
  wholewheat noodles: 100 g
  skinless chicken breast: 250 g
  Savoy cabbage: 150 g
  beansprouts: 150 g
  carrot: 1
  spring onion: 4
  garlic clove: 2
  reduced-salt soy sauce: 1 tbsp
  oyster sauce: 2 tsp
  Chinese five-spice: 0.5 tsp
  rapeseed oil: 2 tsp
  toasted sesame oil: 1 tsp
steps:
  - Boil the noodles for 4 minutes, rinse, drain well and toss with the sesame oil.
  - Slice the chicken thinly and dust with the five-spice. Shred the cabbage, carrot and spring onions and chop the garlic.
  - Stir-fry the chicken in the rapeseed oil over a high heat for 4 minutes until cooked through. Add the cabbage, carrot and garlic for 2 minutes.
  - Add the noodles and let them catch for a minute. Toss in the beansprouts, spring onions, soy and oyster sauces for 2 minutes until piping hot.
illustration: { layout: noodles, blended: [] }
