title: Pineapple and cashew fried rice
mealType: dinner
cuisine: Thai
prepMinutes: 40
servings: 2
ingredients:
  brown basmati rice: 75 g
  pineapple: 120 g
  cashews: 35 g
  frozen edamame beans: 150 g
  red pepper: 1
  spring onion: 4
  garlic clove: 2
  curry powder: 2 tsp
  tamari: 2 tsp
  lime: 0.5
  rapeseed oil: 2 tsp
steps:
  - Boil the rice for 25 minutes, adding the edamame for the last 3. Rinse under cold water and drain very well.
  - Dice the pineapple and pepper and slice the spring onions and garlic.
  - Fry the cashews in the oil in a wok over a medium heat until golden, then scoop out. Sear the pineapple and pepper on high for 3 minutes.
  - Add the garlic, curry powder, rice and edamame and stir-fry for 4 minutes until piping hot. Toss with the tamari, spring onions and cashews and squeeze over the lime.
illustration: { layout: pilaf, blended: [] }
