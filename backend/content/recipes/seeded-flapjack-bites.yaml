title: Seeded flapjack bites
mealType: snack
cuisine: British
prepMinutes: 50
servings: 12
ingredients:
  porridge oats: 160 g
  banana: 1
  dates: 70 g
  sunflower seeds: 50 g
  pumpkin seeds: 40 g
  ground flaxseed: 20 g
  rapeseed oil: 3 tbsp
  honey: 1 tbsp
  mixed spice: 1 tsp
steps:
  - Heat the oven to 180 °C (160 °C fan). Soak the dates in a little boiling water for 5 minutes, then drain and blend with the banana, oil and honey.
  - Stir in the oats, seeds, flaxseed and spice. Press very firmly into a lined tin, about 2 cm deep.
  - Bake for 22 minutes, until golden at the edges. Cool in the tin for 15 minutes before cutting into small squares.
illustration: { layout: bars, blended: [porridge oats, banana, dates] }
