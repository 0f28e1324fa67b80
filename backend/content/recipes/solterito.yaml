title: Solterito
mealType: lunch
cuisine: Peruvian
prepMinutes: 15
servings: 2
ingredients:
  frozen broad beans: 320 g
  frozen sweetcorn: 160 g
  feta: 50 g
  tomato: 2
  red onion: 0.5
  black olives: 20 g
  red chilli: 1
  fresh parsley: 10 g
  red wine vinegar: 4 tsp
  olive oil: 4 tsp
steps:
  - Boil the broad beans and sweetcorn for 4 minutes until tender. Cool under the tap and drain well.
  - Dice the onion, rinse it in cold water and put in a bowl with the vinegar, oil and the deseeded, finely chopped chilli.
  - Add the beans, corn, diced tomatoes and sliced olives and toss.
  - Cut the feta into small cubes and fold it in gently with the chopped parsley.
illustration: { layout: salad, blended: [] }
