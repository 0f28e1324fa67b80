title: Squid in black bean sauce
mealType: dinner
cuisine: Chinese
prepMinutes: 20
servings: 2
ingredients:
  squid: 320 g
  green pepper: 1
  red pepper: 1
  onion: 1
  garlic clove: 3
  fresh ginger: 15 g
  black bean sauce: 4 tsp
  Shaoxing wine: 1 tbsp
  cornflour: 1 tsp
  rapeseed oil: 1 tbsp
  wholewheat noodles: 90 g
steps:
  - Open out the squid, score the inside in a lattice and cut into pieces. Cut the peppers and onion into squares and chop the garlic and ginger.
  - Boil the noodles for 5 minutes and drain.
  - Sear the squid in half the oil in a smoking wok for 90 seconds until curled and opaque. Lift out, then stir-fry the vegetables, garlic and ginger in the remaining oil for 3 minutes.
  - Mix the black bean sauce, wine, cornflour and 75 ml water. Add with the squid, toss for 30 seconds until thickened and serve over the noodles.
illustration: { layout: stir_fry, blended: [] }
