title: Bean bunny chow
mealType: lunch
cuisine: South African
prepMinutes: 40
servings: 2
ingredients:
  slice of wholemeal bread: 4
  tinned butter beans (drained): 220 g
  tomato: 3
  onion: 0.5
  carrot: 1
  green chilli: 1
  garlic clove: 2
  fresh ginger: 15 g
  curry powder: 1 tbsp
  fennel seeds: 0.5 tsp
  curry leaf: 8
  cider vinegar: 2 tsp
  rapeseed oil: 1 tbsp
steps:
  - Heat the oven to 190 °C (170 °C fan). Roll the bread flat, press overlapping slices into small ovenproof bowls and bake for 10 minutes to make crisp cases.
  - Chop the onion and fry in the oil with the fennel seeds and curry leaves over a medium heat for 7 minutes. Grate in the garlic and ginger and add the curry powder.
  - Add the chopped tomatoes, beans and 150 ml water and simmer for 15 minutes until thick.
  - Grate the carrot and toss with the sliced chilli and vinegar. Fill the cases with curry and heap the carrot on top.
illustration: { layout: stuffed, blended: [tomato] }
