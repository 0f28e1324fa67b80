title: Cauliflower egg fried rice
mealType: lunch
cuisine: Chinese
prepMinutes: 18
servings: 2
ingredients:
  cauliflower: 450 g
  egg: 4
  frozen peas: 150 g
  carrot: 1
  spring onion: 4
  fresh ginger: 10 g
  garlic clove: 2
  reduced-salt soy sauce: 1 tbsp
  rapeseed oil: 1 tbsp
  toasted sesame oil: 1 tsp
steps:
  - Coarsely grate the cauliflower. Dice the carrot very small and chop the ginger, garlic and spring onions.
  - Scramble the beaten eggs in a little of the rapeseed oil in a hot wok for 1 minute, then tip out.
  - Stir-fry the carrot, ginger and garlic in the rest over a high heat for 2 minutes. Add the cauliflower and peas and fry for 5 minutes until tender and dry.
  - Return the eggs and toss with the spring onions, soy sauce and sesame oil.
illustration: { layout: pilaf, blended: [] }
