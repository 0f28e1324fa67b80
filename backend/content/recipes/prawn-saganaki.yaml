title: Prawn saganaki
mealType: dinner
cuisine: Greek
prepMinutes: 20
servings: 2
ingredients:
  raw peeled prawns: 240 g
  tinned chopped tomatoes: 400 g
  bulgur wheat: 80 g
  feta: 45 g
  red onion: 1
  garlic clove: 2
  fennel seeds: 1 tsp
  chilli flakes: 0.5 tsp
  fresh parsley: 10 g
  olive oil: 4 tsp
steps:
  - Simmer the bulgur in plenty of water for 12 minutes and drain.
  - Meanwhile, fry the finely chopped onion in the oil over a medium-high heat for 4 minutes. Add the sliced garlic, crushed fennel seeds and chilli, then the tomatoes, and bubble for 6 minutes.
  - Stir in the prawns and crumble the feta on top. Cover and cook for 4 minutes until the prawns are pink and the cheese has softened.
  - Scatter with the chopped parsley and spoon over the bulgur.
illustration: { layout: stew, blended: [tinned chopped tomatoes] }
