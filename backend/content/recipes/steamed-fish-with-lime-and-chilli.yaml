title: Steamed fish with lime and chilli
mealType: dinner
cuisine: Thai
prepMinutes: 20
servings: 2
ingredients:
  sea bass fillet: 320 g
  Chinese leaf: 200 g
  mangetout: 200 g
  lemongrass stalk: 1
  garlic clove: 5
  red chilli: 2
  lime: 2
  fish sauce: 1.5 tsp
  soft brown sugar: 1 tsp
  fresh coriander: 15 g
  quinoa: 100 g
steps:
  - Rinse the quinoa, boil for 14 minutes and drain.
  - Meanwhile, shred the Chinese leaf into a deep heatproof dish. Add the mangetout and the bruised, split lemongrass and lay the sea bass on top. Steam, covered, for 8 minutes until the fish flakes.
  - Finely chop the garlic, chillies and coriander. Stir with the lime juice, fish sauce, sugar and a few spoonfuls of the hot steaming juices.
  - Discard the lemongrass, pour the dressing over the fish and serve with the quinoa to soak it up.
illustration: { layout: plate, blended: [] }
