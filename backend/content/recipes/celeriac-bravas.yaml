title: Celeriac bravas
mealType: snack
cuisine: Spanish
prepMinutes: 45
servings: 4
ingredients:
  celeriac: 600 g
  passata: 160 g
  olive oil: 2 tbsp
  garlic clove: 2
  smoked paprika: 1.5 tsp
  cayenne pepper: 0.125 tsp
  red wine vinegar: 1 tsp
  fresh parsley: 5 g
  salt: 0.125 tsp
steps:
  - Heat the oven to 220 °C (200 °C fan). Peel the celeriac, cut into 2 cm cubes and toss with two-thirds of the oil and the salt.
  - Roast for 35 minutes, turning once, until deep gold and tender.
  - Meanwhile, fry the crushed garlic gently in the remaining oil for 1 minute. Add the paprika, cayenne and passata and simmer for 8 minutes, then stir in the vinegar.
  - Spoon over the celeriac and scatter with the chopped parsley.
illustration: { layout: traybake, blended: [passata] }
