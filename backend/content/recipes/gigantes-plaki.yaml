title: Gigantes plaki
mealType: dinner
cuisine: Greek
prepMinutes: 65
servings: 4
ingredients:
  tinned butter beans (drained): 760 g
  tinned chopped tomatoes: 600 g
  onion: 2
  carrot: 2
  celery stick: 2
  garlic clove: 4
  tomato purée: 2 tbsp
  dried oregano: 2 tsp
  fresh dill: 15 g
  olive oil: 4 tbsp
  black pepper: 0.5 tsp
steps:
  - Heat the oven to 180 °C (160 °C fan). Finely chop the onions, carrots, celery and garlic and soften in two-thirds of the oil over a medium heat for 10 minutes.
  - Add the purée, tomatoes, oregano, pepper and 200 ml water and simmer for 5 minutes.
  - Fold in the rinsed beans and half the chopped dill. Spread in a shallow dish and drizzle with the remaining oil.
  - Bake uncovered for 40 minutes until the top beans are crusty. Serve warm with the rest of the dill.
illustration: { layout: gratin, blended: [tinned chopped tomatoes] }
