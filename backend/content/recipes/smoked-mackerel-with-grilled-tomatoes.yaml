title: Smoked mackerel with grilled tomatoes
mealType: breakfast
cuisine: British
prepMinutes: 15
servings: 2
ingredients:
  smoked mackerel: 100 g
  tomato: 4
  slice of wholemeal bread: 2
  watercress: 40 g
  olive oil: 1 tbsp
  lemon: 0.5
  fresh thyme: 2 g
  black pepper: 0.25 tsp
steps:
  - Heat the grill to high. Halve the tomatoes, set them cut side up on a tray and sprinkle with the oil, thyme leaves and pepper.
  - Grill for 5 minutes, then add the mackerel, skin side down, and grill for 3 minutes more, until sizzling.
  - Toast the bread and press it into the juices on the tray.
  - Serve with the watercress and a good squeeze of lemon over the fish.
illustration: { layout: plate, blended: [] }
