title: Bengali mustard fish
mealType: dinner
cuisine: Indian
prepMinutes: 20
servings: 2
ingredients:
  trout fillet: 280 g
  green beans: 200 g
  tomato: 1
  wholegrain mustard: 2 tbsp
  green chilli: 3
  nigella seeds: 1 tsp
  ground turmeric: 1 tsp
  rapeseed oil: 2 tsp
  salt: 0.125 tsp
  bulgur wheat: 80 g
steps:
  - Boil the bulgur for 10 minutes, adding the halved beans for the last 5, and drain.
  - Meanwhile, cut the trout into wide pieces and rub with the salt and half the turmeric. Blend the mustard with a third of the chillies, the remaining turmeric and 150 ml water.
  - Sear the fish in the oil over a medium-high heat for 1 minute a side. Add the nigella seeds, chopped tomato and remaining chillies, slit lengthways.
  - Pour in the mustard sauce, cover and simmer gently for 4 minutes until the fish flakes. Serve with the bulgur and beans.
illustration: { layout: stew, blended: [wholegrain mustard] }
