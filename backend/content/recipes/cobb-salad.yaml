title: Cobb salad
mealType: lunch
cuisine: American
prepMinutes: 18
servings: 2
ingredients:
  cooked chicken breast: 140 g
  romaine lettuce: 250 g
  avocado: 1
  egg: 2
  tomato: 2
  lean back bacon: 50 g
  blue cheese: 20 g
  fresh chives: 5 g
  olive oil: 2 tsp
  red wine vinegar: 1 tbsp
  Dijon mustard: 1 tsp
steps:
  - Boil the eggs for 9 minutes, then cool and peel. Meanwhile, grill the bacon under a high heat for 3 minutes a side until crisp at the edges.
  - Whisk the mustard, vinegar and oil. Chop the lettuce, toss with half the dressing and spread over a platter.
  - Dice the chicken, eggs, bacon, avocado and tomatoes and lay them on top in neat stripes.
  - Add the crumbled cheese, snipped chives and remaining dressing.
illustration: { layout: salad, blended: [] }
