title: Steamed eggs with spring onion
mealType: breakfast
cuisine: Korean
prepMinutes: 20
servings: 2
ingredients:
  egg: 5
  spring onion: 3
  carrot: 0.5
  frozen edamame beans: 140 g
  toasted sesame oil: 1 tsp
  sesame seeds: 5 g
  gochugaru: 0.5 tsp
  salt: 0.125 tsp
steps:
  - Whisk the eggs with the salt and 200 ml water. Stir in the very finely diced carrot and most of the sliced spring onions.
  - Cook in a small, heavy saucepan over a medium-low heat, stirring, for 4 minutes, until loose curds form.
  - Cover and steam on the lowest heat for 5 minutes, until puffed and set. Meanwhile, boil the edamame for 4 minutes.
  - Top the eggs with the sesame oil, seeds, gochugaru and remaining spring onion. Serve with the edamame.
illustration: { layout: omelette, blended: [egg] }
