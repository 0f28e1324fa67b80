title: Broccoli and Cheddar strata
mealType: breakfast
cuisine: American
prepMinutes: 75
servings: 4
ingredients:
  slice of wholemeal bread: 5
  broccoli: 350 g
  egg: 6
  semi-skimmed milk: 300 ml
  reduced-fat Cheddar: 80 g
  spring onion: 4
  Dijon mustard: 2 tsp
  rapeseed oil: 1 tsp
  black pepper: 0.5 tsp
steps:
  - Cut the broccoli into small florets, boil for 2 minutes and drain. Cube the bread and slice the spring onions.
  - Oil a baking dish and toss all three in it with half the grated cheese.
  - Whisk the eggs, milk, mustard and pepper, pour over and press down. Chill for 30 minutes while the oven heats to 180 °C (160 °C fan).
  - Add the remaining cheese and bake for 35 minutes, until puffed and set in the centre.
illustration: { layout: gratin, blended: [egg, semi-skimmed milk] }
