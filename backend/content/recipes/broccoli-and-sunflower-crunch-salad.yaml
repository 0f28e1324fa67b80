title: Broccoli and sunflower crunch salad
mealType: lunch
cuisine: American
prepMinutes: 15
servings: 2
ingredients:
  broccoli: 350 g
  apple: 1
  sunflower seeds: 45 g
  reduced-fat Cheddar: 35 g
  red onion: 0.5
  raisins: 20 g
  low-fat Greek yogurt: 100 g
  light mayonnaise: 2 tbsp
  cider vinegar: 1 tbsp
  smoked paprika: 0.5 tsp
  salt: 0.125 tsp
steps:
  - Cut the broccoli into tiny florets and dice the peeled stalk. Cover with boiling water for 1 minute, then cool and dry well.
  - Toast the seeds in a dry pan over a medium heat for 3 minutes and toss with the paprika and salt.
  - Whisk the yogurt, mayonnaise and vinegar. Stir in the broccoli, raisins and finely diced apple, onion and cheese.
  - Add the smoky seeds just before eating so that they stay crisp.
illustration: { layout: salad, blended: [low-fat Greek yogurt, light mayonnaise] }
