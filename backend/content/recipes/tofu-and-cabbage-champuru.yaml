title: Tofu and cabbage champuru
mealType: lunch
cuisine: Japanese
prepMinutes: 15
servings: 2
ingredients:
  firm tofu: 280 g
  egg: 3
  white cabbage: 250 g
  green pepper: 1
  carrot: 1
  beansprouts: 100 g
  tamari: 2 tsp
  black pepper: 0.25 tsp
  toasted sesame oil: 2 tsp
steps:
  - Press the tofu in kitchen paper and break into large chunks. Cut the cabbage into squares and the green pepper and carrot into thin strips.
  - Brown the tofu in half the oil in a wok over a high heat for 4 minutes and lift out.
  - Stir-fry the cut vegetables in the remaining oil for 3 minutes, then add the beansprouts and tofu for 2 minutes until piping hot.
  - Beat the eggs with the tamari and black pepper and pour over. Wait 20 seconds, then fold until just set.
illustration: { layout: scramble, blended: [egg] }
