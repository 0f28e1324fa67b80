title: Dal makhani
mealType: dinner
cuisine: Indian
prepMinutes: 70
servings: 4
ingredients:
  dried green lentils: 250 g
  tinned kidney beans (drained): 240 g
  passata: 400 g
  onion: 1
  garlic clove: 5
  fresh ginger: 30 g
  butter: 20 g
  rapeseed oil: 1 tbsp
  half-fat crème fraîche: 60 g
  garam masala: 1 tbsp
  smoked paprika: 2 tsp
  ground fenugreek: 0.5 tsp
  salt: 0.5 tsp
steps:
  - Rinse the lentils and simmer in 1 litre water for 30 minutes until very soft. Do not drain.
  - Meanwhile, finely chop the onion and soften in the oil and half the butter over a medium heat for 8 minutes. Grate in the garlic and ginger, add the paprika, fenugreek and passata and cook for 10 minutes.
  - Tip in the lentils, beans and salt. Simmer on low for 30 minutes, stirring and mashing often and adding water if it sticks.
  - Beat in the garam masala and remaining butter, then swirl with the crème fraîche.
illustration: { layout: stew, blended: [passata, half-fat crème fraîche] }
