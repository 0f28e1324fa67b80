title: Steak and eggs
mealType: breakfast
cuisine: American
prepMinutes: 20
servings: 2
ingredients:
  lean beef steak: 200 g
  egg: 2
  cherry tomatoes: 200 g
  tinned pinto beans (drained): 160 g
  rocket: 30 g
  rapeseed oil: 2 tsp
  smoked paprika: 0.5 tsp
  salt: 0.125 tsp
  black pepper: 0.5 tsp
steps:
  - Pat the steak dry and rub with the salt, pepper and half the oil. Sear in a very hot pan for 2–3 minutes a side for medium, then rest on a warm plate.
  - Add the tomatoes, rinsed beans and paprika to the pan with a splash of water and cook for 4 minutes, until the tomatoes split.
  - Fry the eggs in the remaining oil over a medium heat for 3 minutes.
  - Slice the steak and serve everything with the rocket.
illustration: { layout: plate, blended: [] }
