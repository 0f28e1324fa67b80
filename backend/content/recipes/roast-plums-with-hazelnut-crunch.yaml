title: Roast plums with hazelnut crunch
mealType: breakfast
cuisine: Everyday
prepMinutes: 30
servings: 2
ingredients:
  plum: 5
  hazelnuts: 30 g
  gluten-free oats: 30 g
  low-fat Greek yogurt: 250 g
  maple syrup: 1 tsp
  rapeseed oil: 1 tsp
  mixed spice: 0.5 tsp
steps:
  - Heat the oven to 190 °C (170 °C fan). Halve and stone the plums and sit them, cut side up, in a dish with 3 tbsp water.
  - Chop the hazelnuts and rub with the oats, syrup, oil and mixed spice. Heap on to the plums.
  - Roast for 20 minutes, until the fruit is soft and the topping golden.
  - Serve on the yogurt with the juices from the dish.
illustration: { layout: yogurt_bowl, blended: [low-fat Greek yogurt] }
