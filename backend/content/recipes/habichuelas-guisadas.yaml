title: Habichuelas guisadas
mealType: dinner
cuisine: Dominican
prepMinutes: 20
servings: 2
ingredients:
  tinned pinto beans (drained): 380 g
  butternut squash: 200 g
  green pepper: 0.5
  red onion: 1
  garlic clove: 3
  tomato purée: 1.5 tbsp
  dried oregano: 1 tsp
  fresh coriander: 15 g
  cider vinegar: 2 tsp
  olive oil: 2 tsp
  avocado: 0.75
steps:
  - Finely chop the onion, pepper and garlic and fry in the oil over a medium-high heat for 3 minutes. Meanwhile, peel the squash and cut into 1 cm dice.
  - Stir in the purée and oregano, then add the squash, beans and 300 ml boiling water.
  - Cover and simmer briskly for 10 minutes until the squash is soft. Mash some of it with a few beans to thicken the sauce.
  - Stir in the vinegar and chopped coriander and serve with slices of avocado.
illustration: { layout: stew, blended: [tomato purée] }
