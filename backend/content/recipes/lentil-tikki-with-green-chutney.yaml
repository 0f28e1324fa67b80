title: Lentil tikki with green chutney
mealType: lunch
cuisine: Indian
prepMinutes: 45
servings: 2
ingredients:
  dried red lentils: 110 g
  sweet potatoes: 130 g
  frozen peas: 80 g
  gram flour: 20 g
  fresh ginger: 10 g
  garam masala: 2 tsp
  fresh coriander: 30 g
  fresh mint: 15 g
  green chilli: 1
  lime: 1
  tomato: 2
  rapeseed oil: 4 tsp
  salt: 0.25 tsp
steps:
  - Simmer the rinsed lentils and finely diced sweet potato in 300 ml water for 15 minutes. Add the peas and stir over the heat until very dry.
  - Mash with the flour, grated ginger, garam masala and most of the salt. Cool for 10 minutes and shape into small cakes.
  - Blend the herbs, chilli, lime juice and remaining salt with 3 tbsp water.
  - Fry the tikki in the oil over a medium heat for 4 minutes a side until crusty. Serve with the chutney and sliced tomatoes.
illustration: { layout: patties, blended: [dried red lentils, sweet potatoes, gram flour, fresh coriander] }
