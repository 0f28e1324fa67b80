title: Smashed cucumber with sesame
mealType: snack
cuisine: Chinese
prepMinutes: 15
servings: 2
ingredients:
  cucumber: 1
  sesame seeds: 12 g
  garlic clove: 1
  rice vinegar: 1 tbsp
  reduced-salt soy sauce: 2 tsp
  toasted sesame oil: 2 tsp
  chilli flakes: 0.5 tsp
steps:
  - Whack the cucumber with a rolling pin until it splits, then cut into rough chunks. Drain in a sieve for 8 minutes.
  - Toast the sesame seeds in a dry pan over a medium heat for 2 minutes, until golden.
  - Mix the crushed garlic, vinegar, soy sauce, oil and chilli. Toss with the cucumber and scatter with the seeds.
illustration: { layout: salad, blended: [] }
