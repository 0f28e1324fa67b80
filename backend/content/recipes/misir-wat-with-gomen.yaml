title: Misir wat with gomen
mealType: dinner
cuisine: Ethiopian
prepMinutes: 45
servings: 2
ingredients:
  dried red lentils: 140 g
  spring greens: 280 g
  red onion: 1.5
  garlic clove: 4
  fresh ginger: 15 g
  berbere: 1 tbsp
  tomato purée: 1 tbsp
  green chilli: 1
  ground cardamom: 0.25 tsp
  rapeseed oil: 4 tsp
  salt: 0.125 tsp
steps:
  - Finely chop the onions, garlic and ginger. Fry in the oil over a medium heat for 10 minutes, then move a third to a second pan.
  - Stir the berbere and purée into the first pan for 2 minutes. Add the rinsed lentils and 500 ml water and simmer for 25 minutes, stirring often, until thick and brick red.
  - Meanwhile, shred the greens and add to the second pan with the sliced chilli, cardamom, salt and 100 ml water. Cover and cook for 15 minutes until very tender.
  - Serve in mounds side by side.
illustration: { layout: stew, blended: [dried red lentils] }
