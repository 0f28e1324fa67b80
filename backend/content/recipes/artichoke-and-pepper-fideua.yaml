title: Artichoke and pepper fideuà
mealType: dinner
cuisine: Spanish
prepMinutes: 35
servings: 2
ingredients:
  wholewheat spaghetti: 120 g
  tinned artichoke hearts (drained): 150 g
  red pepper: 1
  frozen broad beans: 120 g
  tomato: 2
  reduced-salt vegetable stock: 200 ml
  garlic clove: 3
  smoked paprika: 1 tsp
  saffron: 0.25 tsp
  lemon: 0.5
  olive oil: 2 tbsp
steps:
  - Snap the spaghetti into 3 cm lengths. Toast in a third of the oil in a wide pan over a medium heat for 3 minutes until nut-brown, then tip out.
  - Brown the sliced pepper and quartered artichokes in the remaining oil for 6 minutes. Add the chopped garlic, paprika and grated tomatoes and cook for 4 minutes.
  - Return the pasta with the beans, saffron, stock and 250 ml water. Simmer without stirring for 12 minutes until dry and crackling underneath.
  - Cover, rest for 3 minutes and serve with lemon wedges.
illustration: { layout: pilaf, blended: [] }
