title: Paneer kathi roll
mealType: lunch
cuisine: Indian
prepMinutes: 20
servings: 2
ingredients:
  wholemeal chapati: 2
  paneer: 70 g
  tinned chickpeas (drained): 120 g
  green pepper: 1
  red onion: 1
  low-fat Greek yogurt: 70 g
  fresh mint: 15 g
  fresh ginger: 10 g
  garam masala: 1.5 tsp
  ground turmeric: 0.25 tsp
  lime: 0.5
  rapeseed oil: 2 tsp
  salt: 0.125 tsp
steps:
  - Cut the paneer into fingers and coat with the spices, grated ginger, salt and a spoonful of the yogurt.
  - Fry the sliced pepper and most of the sliced onion in the oil over a high heat for 4 minutes. Add the paneer and rinsed chickpeas for 4 minutes until charred in places.
  - Blend the mint with the lime juice and remaining yogurt.
  - Warm the chapatis, spread with this chutney, add the filling and reserved raw onion and roll tightly.
illustration: { layout: wrap, blended: [low-fat Greek yogurt, fresh mint] }
