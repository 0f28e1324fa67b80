title: Lemon quinoa with cashews
mealType: lunch
cuisine: Indian
prepMinutes: 20
servings: 2
ingredients:
  quinoa: 100 g
  cashews: 30 g
  green beans: 150 g
  frozen peas: 120 g
  lemon: 1
  green chilli: 1
  fresh ginger: 10 g
  curry leaf: 10
  mustard seeds: 1 tsp
  ground turmeric: 0.5 tsp
  rapeseed oil: 1 tbsp
  salt: 0.25 tsp
steps:
  - Boil the rinsed quinoa for 12 minutes, adding the finely sliced beans and the peas for the last 4. Drain thoroughly.
  - Heat the oil over a medium heat and add the mustard seeds. When they pop, add the cashews and stir for 2 minutes until golden.
  - Add the curry leaves, slit chilli, grated ginger and turmeric for 30 seconds.
  - Fold in the quinoa and salt, then take off the heat and stir in the lemon juice.
illustration: { layout: pilaf, blended: [] }
