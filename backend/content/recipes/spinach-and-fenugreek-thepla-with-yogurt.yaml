title: Spinach and fenugreek thepla with yogurt
mealType: breakfast
cuisine: Indian
prepMinutes: 40
servings: 2
ingredients:
  wholemeal flour: 80 g
  gram flour: 25 g
  spinach: 70 g
  low-fat Greek yogurt: 200 g
  rapeseed oil: 1 tbsp
  sesame seeds: 5 g
  ground fenugreek: 0.5 tsp
  ground turmeric: 0.25 tsp
  cayenne pepper: 0.25 tsp
  salt: 0.25 tsp
steps:
  - Chop the spinach finely. Reserve a spoonful of wholemeal flour, then mix the rest with the spinach, gram flour, sesame seeds, spices and salt.
  - Knead in a quarter of the yogurt, and a little water if needed, to make a soft dough. Rest for 15 minutes.
  - Roll walnut-sized balls into thin rounds on the reserved flour.
  - Cook in a hot pan for a minute a side, brushing with the oil, until brown-spotted. Serve with the remaining yogurt.
illustration: { layout: flatbread, blended: [wholemeal flour, gram flour] }
