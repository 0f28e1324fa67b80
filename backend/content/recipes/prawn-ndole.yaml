title: Prawn ndolé
mealType: dinner
cuisine: Cameroonian
prepMinutes: 45
servings: 2
ingredients:
  raw peeled prawns: 240 g
  kale: 200 g
  spinach: 150 g
  unsalted peanuts: 55 g
  onion: 1
  garlic clove: 3
  fresh ginger: 15 g
  Scotch bonnet chilli: 0.25
  plantain: 0.75
  rapeseed oil: 2 tsp
  salt: 0.25 tsp
steps:
  - Boil the peanuts for 12 minutes and drain. Blend with the garlic, ginger, chilli, half the onion and 250 ml water.
  - Shred the kale and spinach, boil for 4 minutes and squeeze dry. Peel the plantain, cut into chunks and boil for 15 minutes until tender.
  - Meanwhile, simmer the peanut sauce with the salt for 10 minutes, stirring. Add the greens and cook for 8 more.
  - Slice the remaining onion and fry in the oil over a high heat for 3 minutes, then add the prawns for 3 until pink. Tip over the stew and serve with the plantain.
illustration: { layout: stew, blended: [unsalted peanuts, kale] }
