title: Mujaddara with tomato salad
mealType: dinner
cuisine: Lebanese
prepMinutes: 55
servings: 4
ingredients:
  dried green lentils: 200 g
  brown basmati rice: 100 g
  onion: 3
  tomato: 4
  cucumber: 0.5
  fresh mint: 10 g
  lemon: 1
  cumin seeds: 2 tsp
  ground allspice: 1 tsp
  olive oil: 4 tbsp
  salt: 0.75 tsp
steps:
  - Slice the onions thinly and fry in the oil over a medium heat for 25 minutes, stirring, until deep brown. Meanwhile, boil the lentils for 12 minutes and drain.
  - Set half the onions aside. Add the cumin, allspice, rice, lentils, most of the salt and 500 ml water to the rest. Cover and cook on a low heat for 25 minutes until tender and dry.
  - Dice the tomatoes and cucumber and toss with the chopped mint, lemon juice and remaining salt.
  - Top the mujaddara with the reserved onions and serve with the salad.
illustration: { layout: pilaf, blended: [] }
