title: Pan-fried salmon with colcannon
mealType: dinner
cuisine: Irish
prepMinutes: 20
servings: 2
ingredients:
  salmon fillet: 240 g
  potatoes: 340 g
  kale: 200 g
  spring onion: 4
  semi-skimmed milk: 80 ml
  rapeseed oil: 1 tsp
  lemon: 0.5
  salt: 0.25 tsp
  black pepper: 0.25 tsp
steps:
  - Cut the potatoes into small dice and boil for 11 minutes, adding the finely shredded kale for the last 4.
  - Meanwhile, season the salmon with half the salt. Fry skin down in the oil over a medium-high heat for 5 minutes, then turn and cook for 2–3 minutes until it flakes.
  - Warm the sliced spring onions in the milk. Drain the potatoes and kale and mash with the oniony milk, pepper and remaining salt.
  - Top with the salmon and a squeeze of lemon.
illustration: { layout: plate, blended: [potatoes] }
