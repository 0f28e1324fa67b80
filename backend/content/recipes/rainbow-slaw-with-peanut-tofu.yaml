title: Rainbow slaw with peanut tofu
mealType: lunch
cuisine: Thai
prepMinutes: 20
servings: 2
ingredients:
  firm tofu: 240 g
  red cabbage: 200 g
  carrot: 2
  red pepper: 1
  mango: 0.5
  fresh coriander: 15 g
  peanut butter: 30 g
  reduced-salt soy sauce: 4 tsp
  lime: 1.5
  fresh ginger: 10 g
  rapeseed oil: 2 tsp
steps:
  - Dry and cube the tofu. Fry in the oil over a medium-high heat for 8 minutes, turning, until golden all over.
  - Meanwhile, finely shred the cabbage, carrots, pepper and mango and toss with half the lime juice and the coriander leaves.
  - Whisk the peanut butter, soy sauce, grated ginger and remaining juice with 3 tbsp hot water.
  - Off the heat, coat the tofu in half the sauce. Pile on the slaw and drizzle with the rest.
illustration: { layout: salad, blended: [peanut butter] }
