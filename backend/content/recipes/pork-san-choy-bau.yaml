title: Pork san choy bau
mealType: lunch
cuisine: Chinese
prepMinutes: 20
servings: 2
ingredients:
  Little Gem lettuce: 2
  lean pork mince: 260 g
  tinned water chestnuts (drained): 120 g
  shiitake mushrooms: 140 g
  carrot: 2
  spring onion: 3
  fresh ginger: 15 g
  garlic clove: 2
  hoisin sauce: 1 tbsp
  reduced-salt soy sauce: 2 tsp
  Shaoxing wine: 1 tbsp
  rapeseed oil: 1 tbsp
steps:
  - Finely dice the mushrooms, carrots and water chestnuts. Chop the ginger, garlic and spring onions.
  - Stir-fry the pork in the oil over a high heat for 5 minutes until browned and crumbly.
  - Add the ginger, garlic and diced vegetables for 4 minutes. Splash in the wine, then the hoisin and soy sauces, and toss until glossy and cooked through.
  - Spoon into cold lettuce leaves, scatter with the spring onions and fold up to eat.
illustration: { layout: lettuce_cups, blended: [] }
