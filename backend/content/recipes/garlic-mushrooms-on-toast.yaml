title: Garlic mushrooms on toast
mealType: breakfast
cuisine: British
prepMinutes: 15
servings: 2
ingredients:
  chestnut mushrooms: 350 g
  slice of wholemeal bread: 4
  half-fat crème fraîche: 45 g
  garlic clove: 3
  fresh parsley: 10 g
  olive oil: 1 tbsp
  lemon: 0.25
  salt: 0.125 tsp
  black pepper: 0.25 tsp
steps:
  - Slice the mushrooms thickly. Heat the oil in a wide pan over a high heat, add them and leave undisturbed for 3 minutes, then toss and fry for 4 minutes more, until golden.
  - Lower the heat, add the finely chopped garlic, salt and pepper and cook for a minute.
  - Stir in the crème fraîche, chopped parsley, lemon juice and a splash of water.
  - Toast the bread and heap the mushrooms on top.
illustration: { layout: toast, blended: [half-fat crème fraîche] }
