title: Ginger oat biscuits
mealType: snack
cuisine: British
prepMinutes: 35
servings: 8
ingredients:
  porridge oats: 100 g
  wholemeal flour: 50 g
  dates: 40 g
  soft brown sugar: 2 tbsp
  rapeseed oil: 3 tbsp
  ground ginger: 1 tbsp
  mixed spice: 0.5 tsp
  bicarbonate of soda: 0.25 tsp
steps:
  - Heat the oven to 180 °C (160 °C fan). Chop the dates, barely cover with boiling water and mash to a paste with the sugar and oil.
  - Pulse the oats to a coarse meal and stir in with the flour, spices and bicarbonate of soda, adding a few drops of water if crumbly.
  - Roll into small balls and flatten to 5 mm on a lined tray.
  - Bake for 13–15 minutes, until deep gold. They harden as they cool.
illustration: { layout: bites, blended: [porridge oats, wholemeal flour, dates] }
