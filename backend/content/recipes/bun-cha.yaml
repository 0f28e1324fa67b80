title: Bún chả
mealType: lunch
cuisine: Vietnamese
prepMinutes: 35
servings: 2
ingredients:
  lean pork mince: 250 g
  brown rice noodles: 80 g
  carrot: 2
  mooli: 120 g
  Little Gem lettuce: 2
  fresh mint: 20 g
  shallot: 1
  garlic clove: 2
  red chilli: 1
  fish sauce: 2 tsp
  soft brown sugar: 1.5 tsp
  rice vinegar: 2 tbsp
  rapeseed oil: 2 tsp
  black pepper: 0.5 tsp
steps:
  - Knead the pork with the minced shallot, pepper and half the garlic, fish sauce and sugar. Shape into small patties and chill for 15 minutes.
  - Mix the vinegar and chopped chilli with the remaining garlic, fish sauce and sugar and 150 ml warm water. Add the wafer-thin sliced carrots and mooli.
  - Boil the noodles for 5 minutes and rinse. Oil the patties and griddle over a medium-high heat for 4 minutes a side until charred and cooked through.
  - Drop them into the dressing and serve with the noodles, lettuce and mint for dipping.
illustration: { layout: meatballs, blended: [lean pork mince] }
