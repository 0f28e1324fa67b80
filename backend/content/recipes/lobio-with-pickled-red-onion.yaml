title: Lobio with pickled red onion
mealType: dinner
cuisine: Georgian
prepMinutes: 35
servings: 2
ingredients:
  tinned kidney beans (drained): 420 g
  onion: 1
  red onion: 0.5
  garlic clove: 3
  fresh coriander: 25 g
  ground coriander: 2 tsp
  ground fenugreek: 0.5 tsp
  chilli flakes: 0.5 tsp
  red wine vinegar: 2 tbsp
  pomegranate seeds: 50 g
  olive oil: 5 tsp
steps:
  - Slice the red onion very thinly, scrunch with the vinegar and leave to turn pink.
  - Chop the other onion and fry in the oil over a medium heat for 10 minutes until golden. Add the ground coriander, fenugreek and chilli.
  - Add the rinsed beans and 300 ml water and simmer for 15 minutes, crushing about half of them.
  - Pound the garlic and fresh coriander to a paste and stir in with a spoonful of the pickling vinegar. Top with the drained onion and pomegranate seeds.
illustration: { layout: stew, blended: [tinned kidney beans (drained)] }
