title: Squid, chickpea and paprika salad
mealType: lunch
cuisine: Spanish
prepMinutes: 15
servings: 2
ingredients:
  squid: 280 g
  tinned chickpeas (drained): 240 g
  jarred roasted red peppers (drained): 120 g
  rocket: 50 g
  garlic clove: 2
  fresh parsley: 10 g
  smoked paprika: 1.5 tsp
  lemon: 1
  olive oil: 5 tsp
steps:
  - Open out the squid, score in a criss-cross, cut into pieces and dry thoroughly.
  - Fry the sliced garlic in half the oil over a medium heat for 1 minute. Add the rinsed chickpeas, sliced peppers and half the paprika, warm for 3 minutes and tip into a bowl.
  - Wipe the pan and sear the squid in the remaining oil over a very high heat for 2 minutes until curled and opaque. Dust with the remaining paprika.
  - Toss everything with the rocket, chopped parsley and lemon juice.
illustration: { layout: salad, blended: [] }
