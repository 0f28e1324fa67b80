title: New potato and broad bean salad
mealType: lunch
cuisine: British
prepMinutes: 20
servings: 2
ingredients:
  new potatoes: 300 g
  frozen broad beans: 300 g
  radishes: 100 g
  watercress: 50 g
  spring onion: 3
  pumpkin seeds: 25 g
  fresh mint: 10 g
  rapeseed oil: 5 tsp
  cider vinegar: 1 tbsp
  wholegrain mustard: 2 tsp
  salt: 0.125 tsp
steps:
  - Quarter the potatoes and boil for 12 minutes until tender, adding the broad beans for the last 4.
  - Meanwhile, toast the seeds in a dry pan over a medium heat until they pop, about 2 minutes. Whisk the oil, vinegar, mustard and salt.
  - Drain the vegetables and toss with the dressing and sliced spring onions while still hot.
  - Fold in the sliced radishes, torn mint and watercress and scatter with the seeds.
illustration: { layout: salad, blended: [] }
