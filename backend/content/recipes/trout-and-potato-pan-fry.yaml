title: Trout and potato pan-fry
mealType: breakfast
cuisine: Everyday
prepMinutes: 20
servings: 2
ingredients:
  trout fillet: 200 g
  new potatoes: 280 g
  spring onion: 3
  spinach: 100 g
  rapeseed oil: 1 tbsp
  smoked paprika: 0.5 tsp
  capers: 2 tsp
  fresh dill: 5 g
  lemon: 0.5
  salt: 0.125 tsp
steps:
  - Slice the potatoes thinly, boil for 6 minutes and drain.
  - Meanwhile, rub the trout with the paprika and salt. Fry in a third of the oil over a medium-high heat for 3 minutes on the skin and 1 on the flesh, until opaque. Lift out.
  - Brown the potatoes in the remaining oil for 6 minutes, then toss in the sliced spring onions, capers and spinach.
  - Flake the trout over and finish with the dill and lemon juice.
illustration: { layout: scramble, blended: [] }
