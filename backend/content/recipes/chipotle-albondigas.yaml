title: Chipotle albóndigas
mealType: dinner
cuisine: Mexican
prepMinutes: 45
servings: 2
ingredients:
  lean beef mince: 260 g
  courgette: 1
  masa harina: 20 g
  tinned chopped tomatoes: 400 g
  tinned black beans (drained): 160 g
  onion: 1
  garlic clove: 2
  chipotle paste: 2 tsp
  fresh mint: 10 g
  ground cumin: 1 tsp
  rapeseed oil: 2 tsp
  salt: 0.125 tsp
steps:
  - Grate half the courgette, squeeze dry and dice the rest. Knead the grated part with the mince, masa harina, chopped mint, cumin and salt and roll into small balls.
  - Blend the tomatoes, onion, garlic and chipotle. Fry in the oil in a deep pan over a medium heat for 8 minutes until darkened.
  - Add 200 ml water and lower in the meatballs. Cover and simmer gently for 12 minutes.
  - Add the diced courgette and beans and cook uncovered for 10 minutes until the meatballs are cooked through.
illustration: { layout: meatballs, blended: [lean beef mince] }
