title: Mushroom mapo tofu
mealType: dinner
cuisine: Chinese
prepMinutes: 20
servings: 2
ingredients:
  silken tofu: 400 g
  shiitake mushrooms: 200 g
  frozen edamame beans: 120 g
  spring onion: 3
  garlic clove: 3
  fresh ginger: 15 g
  black bean sauce: 4 tsp
  gochugaru: 2 tsp
  black pepper: 0.5 tsp
  cornflour: 2 tsp
  rapeseed oil: 1 tbsp
  bulgur wheat: 60 g
steps:
  - Boil the bulgur for 10 minutes and drain. Meanwhile, finely chop the mushrooms, garlic and ginger and cube the tofu.
  - Fry the mushrooms in the oil over a high heat for 5 minutes until browned. Lower the heat and stir in the garlic, ginger, gochugaru and black bean sauce until the oil turns red.
  - Add the edamame and 250 ml boiling water, slide in the tofu and simmer for 4 minutes.
  - Mix the cornflour with a little cold water and nudge it through until thickened. Top with the pepper and sliced spring onions and serve over the bulgur.
illustration: { layout: stew, blended: [] }
