title: Baked chiles rellenos
mealType: dinner
cuisine: Mexican
prepMinutes: 55
servings: 2
ingredients:
  green pepper: 3
  tinned pinto beans (drained): 240 g
  frozen sweetcorn: 80 g
  reduced-fat mozzarella: 60 g
  egg: 2
  tinned chopped tomatoes: 300 g
  onion: 0.5
  garlic clove: 2
  jalapeño: 1
  dried oregano: 1 tsp
  rapeseed oil: 2 tsp
steps:
  - Halve and deseed the peppers and grill skin-side up on high for 10 minutes until blistered. Cover for 5 minutes, then peel. Heat the oven to 190 °C (170 °C fan).
  - Blend the tomatoes, onion, garlic, jalapeño and oregano. Fry in the oil for 8 minutes and pour into a baking dish.
  - Crush the beans with the sweetcorn and grated mozzarella, pack into the peppers and sit them in the sauce.
  - Separate the eggs, whisk the whites to peaks and fold in the yolks. Spoon over the peppers and bake for 18 minutes until puffed and set.
illustration: { layout: stuffed, blended: [egg, tinned chopped tomatoes] }
