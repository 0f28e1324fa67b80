title: Isigwaqane with braised greens
mealType: dinner
cuisine: South African
prepMinutes: 35
servings: 2
ingredients:
  tinned pinto beans (drained): 300 g
  polenta: 60 g
  spring greens: 250 g
  onion: 1
  tomato: 2
  garlic clove: 2
  curry powder: 2 tsp
  black pepper: 0.25 tsp
  rapeseed oil: 4 tsp
  salt: 0.125 tsp
steps:
  - Simmer the beans in 350 ml water for 5 minutes, crushing about a third of them.
  - Rain in the polenta, stirring hard. Cover and cook on the lowest heat for 20 minutes, stirring every few minutes, until stiff. Season with the pepper.
  - Meanwhile, slice the onion and garlic and fry in the oil over a medium heat for 7 minutes. Add the curry powder, chopped tomatoes and salt.
  - Shred the greens, stir in with a splash of water and cover for 10 minutes until tender. Spoon with their juices over the beans and maize.
illustration: { layout: plate, blended: [polenta] }
