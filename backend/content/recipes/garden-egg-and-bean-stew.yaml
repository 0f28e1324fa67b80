title: Garden egg and bean stew
mealType: dinner
cuisine: Ghanaian
prepMinutes: 40
servings: 2
ingredients:
  aubergine: 2
  tinned black-eyed beans (drained): 340 g
  tomato: 3
  onion: 1
  Scotch bonnet chilli: 0.5
  fresh ginger: 15 g
  garlic clove: 2
  smoked paprika: 1 tsp
  ground nutmeg: 0.25 tsp
  rapeseed oil: 5 tsp
  salt: 0.125 tsp
steps:
  - Quarter the aubergines, which stand in for West African garden eggs, and steam for 15 minutes until very soft. Mash roughly.
  - Meanwhile, slice the onion and fry in the oil over a medium heat for 8 minutes until browning.
  - Blend the tomatoes, deseeded chilli, ginger and garlic. Add to the pan with the paprika and nutmeg and cook for 10 minutes until the oil shows at the edges.
  - Fold in the aubergine, beans, salt and a splash of water and simmer for 10 minutes until thick.
illustration: { layout: stew, blended: [tomato] }
