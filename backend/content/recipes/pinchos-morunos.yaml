title: Pinchos morunos
mealType: snack
cuisine: Spanish
prepMinutes: 50
servings: 4
ingredients:
  pork fillet: 320 g
  green pepper: 1
  olive oil: 1 tbsp
  lemon: 0.5
  garlic clove: 2
  smoked paprika: 2 tsp
  ground cumin: 1 tsp
  ground coriander: 1 tsp
  dried oregano: 0.5 tsp
  salt: 0.25 tsp
steps:
  - Trim the pork and cut into 2 cm cubes. Mix with the oil, crushed garlic, spices, oregano and salt and chill for 30 minutes.
  - Cut the pepper into squares and thread onto short metal skewers with the pork.
  - Cook on a hot griddle for 8–10 minutes, turning often, until charred at the edges and cooked through. Squeeze over the lemon.
illustration: { layout: skewers, blended: [] }
