title: Mini pepper nachos
mealType: snack
cuisine: American
prepMinutes: 18
servings: 2
ingredients:
  red pepper: 2
  tinned black beans (drained): 80 g
  reduced-fat Cheddar: 30 g
  tomato salsa: 25 g
  jalapeño: 1
  ground cumin: 0.5 tsp
  fresh coriander: 5 g
steps:
  - Heat the grill to high. Cut the peppers into bite-sized scoops and arrange them, hollow side up, close together on a tray.
  - Lightly crush the beans with the salsa and cumin and spoon into the peppers. Top with the grated Cheddar and thinly sliced jalapeño.
  - Grill for 5–6 minutes, until the cheese bubbles but the peppers still have some crunch. Scatter with the coriander leaves.
illustration: { layout: traybake, blended: [] }
