title: Butter bean rougaille
mealType: dinner
cuisine: Mauritian
prepMinutes: 20
servings: 2
ingredients:
  tinned butter beans (drained): 440 g
  tinned chopped tomatoes: 400 g
  onion: 1
  garlic clove: 3
  fresh ginger: 20 g
  green chilli: 1
  fresh thyme: 3 g
  spring onion: 2
  fresh coriander: 10 g
  olive oil: 5 tsp
  salt: 0.125 tsp
steps:
  - Thinly slice the onion and fry in the oil over a medium-high heat for 4 minutes.
  - Grate in the garlic and ginger, add the slit chilli and thyme leaves and stir for 1 minute.
  - Add the tomatoes and salt and cook briskly for 6 minutes until reduced and shiny. Fold in the beans with a splash of water and simmer for 4 minutes, keeping them whole.
  - Chop the spring onions and coriander and scatter thickly over the top before serving.
illustration: { layout: stew, blended: [tinned chopped tomatoes] }
