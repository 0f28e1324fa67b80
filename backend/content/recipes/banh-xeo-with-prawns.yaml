title: Bánh xèo with prawns
mealType: lunch
cuisine: Vietnamese
prepMinutes: 40
servings: 2
ingredients:
  raw peeled prawns: 200 g
  gram flour: 80 g
  cornflour: 2 tbsp
  light coconut milk: 60 ml
  beansprouts: 180 g
  spring onion: 3
  Little Gem lettuce: 2
  fresh mint: 15 g
  ground turmeric: 0.5 tsp
  fish sauce: 1.5 tsp
  lime: 1
  red chilli: 1
  rapeseed oil: 1 tbsp
steps:
  - Whisk the gram flour, cornflour, turmeric, coconut milk and 170 ml water. Add the sliced spring onions and rest for 15 minutes.
  - Mix the fish sauce, lime juice, chopped chilli and 3 tbsp water for dipping.
  - For each pancake, sear a few prawns in a little oil over a medium-high heat for 1 minute. Swirl in a thin layer of batter, add beansprouts and cover for 3 minutes.
  - Uncover, cook for 3 minutes until crisp and the prawns are pink, then fold. Wrap pieces in lettuce and mint to eat.
illustration: { layout: pancakes, blended: [gram flour, cornflour, light coconut milk] }
