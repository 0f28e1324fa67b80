title: Eggs baked in field mushrooms
mealType: breakfast
cuisine: Everyday
prepMinutes: 35
servings: 2
ingredients:
  portobello mushroom: 4
  egg: 4
  garlic clove: 1
  slice of wholemeal bread: 2
  rocket: 40 g
  olive oil: 1 tbsp
  fresh thyme: 2 g
  salt: 0.125 tsp
  black pepper: 0.25 tsp
steps:
  - Heat the oven to 200 °C (180 °C fan). Remove the mushroom stalks and scrape out some gills to deepen the cups.
  - Brush with the oil mixed with the crushed garlic, thyme leaves and salt. Roast for 10 minutes, then tip out any liquid.
  - Crack an egg into each, add the pepper and bake for 12–14 minutes, until the whites are set.
  - Serve with the rocket and toasted bread.
illustration: { layout: stuffed, blended: [] }
