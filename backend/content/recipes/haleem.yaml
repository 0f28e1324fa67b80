title: Haleem
mealType: dinner
cuisine: Pakistani
prepMinutes: 160
servings: 4
ingredients:
  lean stewing beef: 450 g
  dried chana dal: 90 g
  dried red lentils: 70 g
  bulgur wheat: 90 g
  onion: 2
  garlic clove: 5
  fresh ginger: 40 g
  garam masala: 1.5 tbsp
  ground turmeric: 1 tsp
  green chilli: 2
  lemon: 1
  rapeseed oil: 2 tbsp
  salt: 0.625 tsp
steps:
  - Cube the beef and brown in a third of the oil in a large pan. Grate in the garlic and half the ginger and add the garam masala and turmeric.
  - Add the rinsed dal and lentils and 1.5 litres water. Boil for 10 minutes, then cover and simmer for 90. Add the bulgur and salt and cook for 30 minutes, stirring often.
  - Meanwhile, slice the onions and fry in the remaining oil over a medium heat for 20 minutes until dark brown.
  - Lift out and shred the beef. Blend the rest coarsely, then beat the meat back in. Top with the onions, sliced chillies, shredded remaining ginger and lemon juice.
illustration: { layout: stew, blended: [dried chana dal, dried red lentils, bulgur wheat] }
