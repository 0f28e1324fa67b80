title: Cauliflower paratha with raita
mealType: breakfast
cuisine: Indian
prepMinutes: 45
servings: 2
ingredients:
  wholemeal flour: 105 g
  cauliflower: 200 g
  low-fat natural yogurt: 150 g
  cucumber: 0.33
  green chilli: 1
  rapeseed oil: 1 tbsp
  garam masala: 1 tsp
  ground cumin: 0.5 tsp
  salt: 0.25 tsp
steps:
  - Keep a spoonful of flour for rolling. Knead the rest with 65 ml water and rest for 20 minutes.
  - Grate the cauliflower, toss with the salt and leave for 10 minutes. Squeeze dry and add the garam masala and chopped chilli.
  - Roll the dough into thin rounds and sandwich the filling between pairs, sealing well. Cook over a medium heat for 3 minutes a side, brushing with the oil.
  - Stir the grated cucumber and cumin into the yogurt and serve alongside.
illustration: { layout: flatbread, blended: [wholemeal flour] }
