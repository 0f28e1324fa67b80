title: Ital stew
mealType: dinner
cuisine: Jamaican
prepMinutes: 45
servings: 2
ingredients:
  tinned kidney beans (drained): 280 g
  sweet potatoes: 200 g
  pumpkin: 200 g
  okra: 120 g
  spinach: 100 g
  light coconut milk: 140 ml
  spring onion: 4
  garlic clove: 3
  fresh thyme: 4 g
  ground allspice: 1 tsp
  Scotch bonnet chilli: 1
  lime: 0.5
  rapeseed oil: 2 tsp
steps:
  - Slice the spring onions and garlic and soften in the oil over a medium heat for 3 minutes with the allspice and thyme leaves.
  - Peel the sweet potatoes and pumpkin and cut into chunks. Add with the beans, coconut milk, whole chilli and 300 ml water.
  - Cover and simmer for 20 minutes until the pumpkin melts at the edges. Add the halved okra and cook uncovered for 7 minutes.
  - Remove the chilli, wilt in the spinach and season with the lime juice before ladling into bowls.
illustration: { layout: stew, blended: [light coconut milk] }
