title: Smoked salmon buckwheat blinis
mealType: snack
cuisine: Polish
prepMinutes: 20
servings: 4
ingredients:
  buckwheat flour: 70 g
  smoked salmon: 80 g
  egg: 1
  semi-skimmed milk: 90 ml
  reduced-fat soured cream: 60 g
  rapeseed oil: 2 tsp
  fresh dill: 4 g
  black pepper: 0.125 tsp
steps:
  - Separate the egg. Beat the yolk with the flour and milk, then whisk the white to soft peaks and fold it in.
  - Wipe a frying pan with the oil and set over a medium heat. Cook heaped teaspoons of batter for 90 seconds, until bubbles show, then flip and cook for 1 minute.
  - Top each blini with soured cream, a curl of salmon, a sprig of dill and a little pepper.
illustration: { layout: pancakes, blended: [buckwheat flour, egg, semi-skimmed milk] }
