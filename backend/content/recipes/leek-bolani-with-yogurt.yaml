title: Leek bolani with yogurt
mealType: lunch
cuisine: Afghan
prepMinutes: 50
servings: 2
ingredients:
  wholemeal flour: 115 g
  leek: 2
  spinach: 100 g
  spring onion: 4
  fresh coriander: 20 g
  chilli flakes: 0.5 tsp
  low-fat Greek yogurt: 200 g
  garlic clove: 1
  dried mint: 1 tsp
  olive oil: 4 tsp
  salt: 0.25 tsp
steps:
  - Knead the flour with half the salt and about 75 ml warm water for 5 minutes. Cover and rest for 20 minutes.
  - Finely slice the leeks and soften in a quarter of the oil for 5 minutes. Chop the spinach, spring onions and coriander and stir in with the chilli and remaining salt. Cool and squeeze dry.
  - Roll the dough into thin 20 cm rounds. Cover half of each with filling, fold and seal, pressing out the air.
  - Fry in the remaining oil over a medium heat for 3 minutes a side until blistered. Serve with the yogurt mixed with the grated garlic and mint.
illustration: { layout: flatbread, blended: [wholemeal flour] }
