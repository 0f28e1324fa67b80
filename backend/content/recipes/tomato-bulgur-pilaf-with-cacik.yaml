title: Tomato bulgur pilaf with cacık
mealType: dinner
cuisine: Turkish
prepMinutes: 20
servings: 2
ingredients:
  bulgur wheat: 100 g
  tinned chickpeas (drained): 120 g
  tomato: 2
  green pepper: 1
  spring onion: 3
  tomato purée: 2 tbsp
  low-fat Greek yogurt: 200 g
  cucumber: 0.5
  garlic clove: 1
  dried mint: 2 tsp
  olive oil: 4 tsp
  salt: 0.25 tsp
steps:
  - Chop the pepper and spring onions finely and fry in the oil over a medium-high heat for 2 minutes. Stir in the purée and bulgur.
  - Add the diced tomatoes, chickpeas, most of the salt and 220 ml boiling water. Cover and simmer for 12 minutes until tender and dry.
  - Meanwhile, grate the cucumber and garlic into the yogurt. Add the mint, remaining salt and a splash of cold water.
  - Fluff the pilaf and serve with the cold cacık.
illustration: { layout: pilaf, blended: [] }
