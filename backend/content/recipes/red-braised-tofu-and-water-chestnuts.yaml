title: Red-braised tofu and water chestnuts
mealType: dinner
cuisine: Chinese
prepMinutes: 35
servings: 2
ingredients:
  firm tofu: 320 g
  tinned water chestnuts (drained): 120 g
  shiitake mushrooms: 150 g
  carrot: 2
  spring onion: 3
  fresh ginger: 15 g
  star anise: 2
  reduced-salt soy sauce: 5 tsp
  Shaoxing wine: 2 tbsp
  soft brown sugar: 1 tsp
  rapeseed oil: 2 tsp
  short-grain brown rice: 50 g
steps:
  - Boil the rice for 30 minutes and drain. Meanwhile, cut the tofu into thick squares, halve the mushrooms and slice the carrots and ginger.
  - Fry the tofu in the oil over a medium-high heat for 4 minutes a side until golden. Add the mushrooms, ginger and sugar and stir for 2 minutes until caramelising.
  - Add the wine, soy sauce, star anise, carrots, water chestnuts and 250 ml water. Cover and simmer for 12 minutes.
  - Uncover and boil to a dark glaze. Remove the anise, scatter with sliced spring onions and serve with the rice.
illustration: { layout: stew, blended: [] }
