title: Vegetable thukpa
mealType: lunch
cuisine: Tibetan
prepMinutes: 30
servings: 2
ingredients:
  wholewheat noodles: 90 g
  firm tofu: 140 g
  white cabbage: 150 g
  carrot: 1
  mooli: 100 g
  tomato: 2
  red onion: 0.5
  fresh ginger: 15 g
  garlic clove: 3
  green chilli: 1
  rapeseed oil: 2 tsp
  garam masala: 1 tsp
  reduced-salt soy sauce: 5 tsp
  fresh coriander: 10 g
steps:
  - Finely chop the onion, ginger, garlic and chilli and fry in the oil over a medium heat for 4 minutes. Add the chopped tomatoes and garam masala and cook for 4 minutes, until saucy.
  - Cut the carrot and mooli into matchsticks and shred the cabbage. Add with the soy sauce and 900 ml water and simmer for 5 minutes.
  - Add the noodles and cubed tofu and cook for 5 minutes, until the noodles are tender. Top with the coriander.
illustration: { layout: soup, blended: [] }
