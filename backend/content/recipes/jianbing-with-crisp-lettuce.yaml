title: Jianbing with crisp lettuce
mealType: breakfast
cuisine: Chinese
prepMinutes: 30
servings: 2
ingredients:
  wholemeal flour: 45 g
  gram flour: 40 g
  egg: 2
  Little Gem lettuce: 1
  spring onion: 2
  fresh coriander: 8 g
  rye crispbread: 2
  sesame seeds: 8 g
  hoisin sauce: 1 tbsp
  sriracha: 1 tsp
  rapeseed oil: 2 tsp
steps:
  - Whisk both flours with 170 ml water and rest for 15 minutes. Chop the spring onions and coriander.
  - Oil a large non-stick pan over a medium heat and spread one person's share of batter thinly. Crack on an egg, smear it over and sprinkle with onion, coriander and sesame seeds.
  - After 2 minutes, flip and cook for 1 minute. Brush with hoisin and sriracha.
  - Fold around lettuce leaves and a crispbread for crunch, cut in half and repeat.
illustration: { layout: wrap, blended: [wholemeal flour, gram flour, egg] }
