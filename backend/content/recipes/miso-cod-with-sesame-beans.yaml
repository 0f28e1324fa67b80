title: Miso cod with sesame beans
mealType: dinner
cuisine: Japanese
prepMinutes: 20
servings: 2
ingredients:
  cod fillet: 300 g
  miso paste: 1 tbsp
  mirin: 1 tbsp
  fresh ginger: 10 g
  green beans: 300 g
  sesame seeds: 25 g
  reduced-salt soy sauce: 1 tsp
  toasted sesame oil: 1 tsp
  quinoa: 80 g
steps:
  - Heat the grill to medium-high. Rinse the quinoa, boil for 14 minutes and drain.
  - Meanwhile, grate the ginger into the miso and mirin and spread over the cod. Grill on a lined tray for 8–10 minutes until caramelised in patches and flaking.
  - Boil the beans for 4 minutes and drain. Toast the sesame seeds in a dry pan until golden, grind coarsely and mix with the soy sauce and sesame oil.
  - Toss the beans in the dressing and serve with the cod and quinoa.
illustration: { layout: plate, blended: [] }
