title: Grilled mackerel with pepper salad
mealType: dinner
cuisine: Portuguese
prepMinutes: 20
servings: 2
ingredients:
  mackerel fillet: 240 g
  green pepper: 2
  tomato: 2
  tinned black-eyed beans (drained): 200 g
  red onion: 0.5
  red wine vinegar: 1 tbsp
  dried oregano: 0.5 tsp
  olive oil: 2 tsp
  salt: 0.125 tsp
steps:
  - Heat the grill to its highest setting. Quarter and flatten the peppers and grill skin up for 8 minutes until blackened. Cover in a bowl to steam.
  - Salt the mackerel and grill skin up for 5 minutes until crisp and opaque.
  - Rub the loose skin off the peppers and tear the flesh into strips. Toss with the chopped tomatoes, thinly sliced onion, rinsed beans, vinegar, oregano and oil.
  - Serve the hot fish on the salad.
illustration: { layout: plate, blended: [] }
