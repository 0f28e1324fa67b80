title: Vegetable kimbap
mealType: lunch
cuisine: Korean
prepMinutes: 55
servings: 2
ingredients:
  short-grain brown rice: 95 g
  nori sheet: 4
  egg: 2
  firm tofu: 120 g
  spinach: 200 g
  carrot: 2
  cucumber: 0.25
  tamari: 2 tsp
  rice vinegar: 2 tsp
  toasted sesame oil: 2 tsp
  sesame seeds: 6 g
steps:
  - Simmer the rice, covered, in 240 ml water for 35 minutes until sticky. Stir in the vinegar and sesame seeds and spread out to cool for 10 minutes.
  - Meanwhile, cook the beaten eggs as a thin omelette in a little of the oil. Cut it, the tofu, carrots and cucumber into long strips.
  - Fry the tofu and carrots in a little more oil over a medium-high heat for 4 minutes and glaze with the tamari. Wilt the spinach and squeeze dry.
  - Spread the rice thinly on the nori, line up the fillings and roll tightly. Brush with the remaining oil and slice with a wet knife. Eat now, or chill straight away and eat by the next day.
illustration: { layout: bites, blended: [short-grain brown rice] }
