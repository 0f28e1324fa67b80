title: Cauliflower cheese with butter beans
mealType: dinner
cuisine: British
prepMinutes: 40
servings: 4
ingredients:
  cauliflower: 900 g
  tinned butter beans (drained): 480 g
  semi-skimmed milk: 500 ml
  reduced-fat Cheddar: 110 g
  wholemeal flour: 35 g
  cherry tomatoes: 200 g
  Dijon mustard: 2 tsp
  rapeseed oil: 2 tbsp
  ground nutmeg: 0.25 tsp
  black pepper: 0.5 tsp
steps:
  - Heat the oven to 210 °C (190 °C fan). Boil the cauliflower florets and tender leaves for 4 minutes, drain very well and put in a baking dish with the beans.
  - Stir the oil and flour over a medium heat for 1 minute. Gradually whisk in the milk and simmer for 4 minutes until thick.
  - Off the heat, add the mustard, nutmeg, pepper and two-thirds of the grated cheese. Pour over the cauliflower.
  - Dot with the tomatoes, scatter with the remaining cheese and bake for 20 minutes until blistered.
illustration: { layout: gratin, blended: [semi-skimmed milk, reduced-fat Cheddar] }
