title: Vegetarian haggis with neeps
mealType: dinner
cuisine: Scottish
prepMinutes: 70
servings: 4
ingredients:
  gluten-free oats: 110 g
  dried red lentils: 90 g
  tinned kidney beans (drained): 240 g
  swede: 800 g
  chestnut mushrooms: 200 g
  onion: 1
  carrot: 1
  sunflower seeds: 40 g
  gluten-free reduced-salt vegetable stock: 450 ml
  ground allspice: 1 tsp
  ground nutmeg: 0.25 tsp
  rapeseed oil: 2 tbsp
  black pepper: 1.5 tsp
steps:
  - Heat the oven to 190 °C (170 °C fan). Finely chop the onion, carrot and mushrooms and fry in half the oil over a medium heat for 8 minutes.
  - Add the lentils, stock, allspice and most of the pepper and simmer for 12 minutes. Stir in the oats, chopped beans and seeds, with a splash of water if dry.
  - Pack into a lined loaf tin and bake for 30 minutes until crusty.
  - Meanwhile, boil the peeled, diced swede for 25 minutes. Mash with the nutmeg and the remaining oil and pepper, and spoon the haggis alongside.
illustration: { layout: plate, blended: [swede] }
