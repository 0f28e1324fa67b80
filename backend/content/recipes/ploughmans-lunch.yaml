title: Ploughman's lunch
mealType: lunch
cuisine: British
prepMinutes: 15
servings: 2
ingredients:
  reduced-fat Cheddar: 60 g
  egg: 2
  slice of wholemeal bread: 3
  apple: 1
  celery stick: 2
  radishes: 100 g
  tomato: 2
  red onion: 0.5
  cider vinegar: 2 tbsp
  wholegrain mustard: 1 tsp
steps:
  - Boil the eggs for 8 minutes, cool in cold water, then peel and halve.
  - Meanwhile, slice the onion into rings, cover with boiling water for 1 minute and drain. Steep in the vinegar for 10 minutes.
  - Cut the apple and tomatoes into wedges and the celery into short lengths. Trim the radishes.
  - Lay everything out on boards with a wedge of Cheddar, the bread, the drained pickled onion and the mustard.
illustration: { layout: snack_plate, blended: [] }
