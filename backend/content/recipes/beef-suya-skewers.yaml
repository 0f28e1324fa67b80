title: Beef suya skewers
mealType: snack
cuisine: Nigerian
prepMinutes: 20
servings: 4
ingredients:
  lean beef steak: 280 g
  unsalted peanuts: 30 g
  tomato: 1
  red onion: 0.5
  smoked paprika: 1.5 tsp
  ground ginger: 1 tsp
  garlic granules: 0.5 tsp
  cayenne pepper: 0.5 tsp
  rapeseed oil: 2 tsp
  salt: 0.25 tsp
steps:
  - Heat the grill to high. Pulse the peanuts to a powder, stopping before they turn oily, and mix with the spices, garlic granules and salt.
  - Slice the beef into thin ribbons, weave onto metal skewers and brush with the oil. Press the spice mix on firmly.
  - Grill for 3 minutes a side, until browned and sizzling. Serve with the tomato and onion, thinly sliced.
illustration: { layout: skewers, blended: [] }
