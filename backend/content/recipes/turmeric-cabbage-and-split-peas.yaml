title: Turmeric cabbage and split peas
mealType: dinner
cuisine: Ethiopian
prepMinutes: 70
servings: 2
ingredients:
  dried yellow split peas: 150 g
  white cabbage: 350 g
  carrot: 2
  onion: 1
  garlic clove: 4
  fresh ginger: 20 g
  ground turmeric: 1.5 tsp
  green chilli: 1
  rapeseed oil: 4 tsp
  salt: 0.375 tsp
steps:
  - Rinse the split peas and boil in 800 ml water for 10 minutes, then half cover and simmer for 45 minutes until soft, topping up as needed.
  - Meanwhile, chop the onion, garlic and ginger and soften in the oil over a medium heat for 8 minutes. Stir in the turmeric, then scrape half into the peas.
  - Cut the cabbage into squares and the carrots into batons. Add to the remaining onion with half the salt and 75 ml water, cover and cook for 20 minutes.
  - Beat the remaining salt into the peas and serve beside the cabbage, scattered with sliced chilli.
illustration: { layout: stew, blended: [dried yellow split peas] }
