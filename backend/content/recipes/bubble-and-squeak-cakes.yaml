title: Bubble and squeak cakes
mealType: breakfast
cuisine: British
prepMinutes: 40
servings: 2
ingredients:
  potatoes: 250 g
  Savoy cabbage: 200 g
  tinned butter beans (drained): 150 g
  spring onion: 4
  gram flour: 20 g
  rapeseed oil: 4 tsp
  ground nutmeg: 0.125 tsp
  salt: 0.125 tsp
  black pepper: 0.5 tsp
steps:
  - Cut the unpeeled potatoes into chunks and boil for 12 minutes. Add the finely shredded cabbage for the last 3 minutes, then drain and steam dry.
  - Crush with the beans, sliced spring onions, nutmeg, salt, pepper and half the gram flour.
  - Shape into palm-sized cakes and dust with the remaining gram flour.
  - Fry in the oil over a medium heat for 5 minutes on each side, until crusty and deep golden.
illustration: { layout: patties, blended: [potatoes, tinned butter beans (drained), gram flour] }
