title: Pumpkin choka with sada roti
mealType: breakfast
cuisine: Trinidadian
prepMinutes: 45
servings: 2
ingredients:
  pumpkin: 400 g
  wholemeal flour: 90 g
  onion: 0.5
  garlic clove: 3
  Scotch bonnet chilli: 0.25
  pumpkin seeds: 25 g
  rapeseed oil: 2 tsp
  cumin seeds: 1 tsp
  baking powder: 0.75 tsp
  salt: 0.125 tsp
steps:
  - Knead the flour and baking powder with 60 ml water until soft. Cover and rest.
  - Fry the cumin, chopped onion, garlic and deseeded chilli in the oil for 3 minutes. Add the peeled, diced pumpkin and salt, cover and cook gently for 20 minutes, then mash and cook until dry.
  - Pat the dough into rounds 5 mm thick. Cook in a dry pan over a medium heat for 3 minutes a side, until puffed.
  - Top the choka with the seeds and scoop with the roti.
illustration: { layout: dip, blended: [pumpkin] }
