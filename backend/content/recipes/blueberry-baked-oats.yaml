title: Blueberry baked oats
mealType: breakfast
cuisine: American
prepMinutes: 45
servings: 4
ingredients:
  porridge oats: 150 g
  blueberries: 200 g
  banana: 1
  egg: 2
  semi-skimmed milk: 350 ml
  pecans: 40 g
  baking powder: 1 tsp
  vanilla extract: 1 tsp
  rapeseed oil: 1 tsp
steps:
  - Heat the oven to 180 °C (160 °C fan) and brush a baking dish with the oil.
  - Mash the banana until smooth, then whisk in the eggs, milk and vanilla. Stir in the oats, baking powder and half the blueberries.
  - Pour into the dish and scatter with the remaining berries and the roughly broken pecans.
  - Bake for 30 minutes, until golden and set in the middle. Rest for 5 minutes before cutting.
illustration: { layout: gratin, blended: [porridge oats, egg, semi-skimmed milk, banana] }
