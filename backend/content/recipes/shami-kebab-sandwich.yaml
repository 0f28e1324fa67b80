title: Shami kebab sandwich
mealType: lunch
cuisine: Pakistani
prepMinutes: 75
servings: 2
ingredients:
  slice of wholemeal bread: 4
  lean beef mince: 140 g
  dried chana dal: 50 g
  egg: 1
  red onion: 1
  tomato: 1
  low-fat natural yogurt: 60 g
  fresh mint: 10 g
  fresh ginger: 10 g
  garam masala: 2 tsp
  chilli flakes: 0.5 tsp
  rapeseed oil: 2 tsp
  salt: 0.125 tsp
steps:
  - Simmer the rinsed dal, beef, half the onion, the chopped ginger, spices and salt in 400 ml water, covered, for 45 minutes until the dal is soft. Boil completely dry.
  - Cool for 10 minutes, pulse to a paste and shape into patties.
  - Dip in the beaten egg and fry in the oil over a medium heat for 3 minutes a side until browned and hot through.
  - Stir the chopped mint into the yogurt. Spread on the toasted bread and sandwich with the kebabs, sliced tomato and remaining onion, in rings.
illustration: { layout: sandwich, blended: [lean beef mince, dried chana dal, egg] }
