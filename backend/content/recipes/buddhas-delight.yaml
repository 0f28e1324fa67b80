title: Buddha's delight
mealType: dinner
cuisine: Chinese
prepMinutes: 20
servings: 2
ingredients:
  firm tofu: 280 g
  Chinese leaf: 250 g
  shiitake mushrooms: 150 g
  mangetout: 100 g
  carrot: 1
  tinned water chestnuts (drained): 80 g
  brown rice noodles: 50 g
  fresh ginger: 15 g
  tamari: 1 tbsp
  rapeseed oil: 2 tsp
  toasted sesame oil: 1 tsp
steps:
  - Boil the noodles for 3 minutes and rinse. Cut the tofu into triangles and the Chinese leaf into squares. Slice the mushrooms, carrot, water chestnuts and ginger.
  - Brown the tofu in the rapeseed oil in a wok over a high heat for 4 minutes. Add the ginger, mushrooms and carrot and toss for 2 minutes.
  - Add the Chinese leaf, mangetout, water chestnuts, tamari and 150 ml water. Cover and braise for 3 minutes.
  - Fold in the noodles, let them soak up the juices for a minute and finish with the sesame oil.
illustration: { layout: stir_fry, blended: [] }
