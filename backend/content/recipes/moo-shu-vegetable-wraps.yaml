title: Moo shu vegetable wraps
mealType: lunch
cuisine: Chinese
prepMinutes: 20
servings: 2
ingredients:
  wholemeal tortilla: 2
  egg: 3
  Chinese leaf: 220 g
  shiitake mushrooms: 160 g
  carrot: 1
  spring onion: 3
  fresh ginger: 10 g
  hoisin sauce: 1 tbsp
  reduced-salt soy sauce: 1 tsp
  Chinese five-spice: 0.25 tsp
  rapeseed oil: 1 tbsp
steps:
  - Cut the Chinese leaf, mushrooms, carrot, spring onions and ginger into fine shreds.
  - Cook the beaten eggs in half the oil over a medium-high heat as a thin omelette, about 2 minutes. Slide out and slice.
  - Stir-fry the mushrooms, carrot and ginger in the remaining oil over a high heat for 3 minutes. Add the leaf, five-spice and soy sauce for 2 minutes, then the egg.
  - Warm the tortillas, smear with hoisin and roll around the filling and spring onions.
illustration: { layout: wrap, blended: [hoisin sauce] }
