title: Haricot and green bean salad
mealType: lunch
cuisine: French
prepMinutes: 15
servings: 2
ingredients:
  tinned haricot beans (drained): 280 g
  green beans: 220 g
  cherry tomatoes: 150 g
  shallot: 1
  fresh tarragon: 5 g
  fresh parsley: 10 g
  olive oil: 2 tbsp
  white wine vinegar: 1 tbsp
  Dijon mustard: 2 tsp
  salt: 0.125 tsp
steps:
  - Trim and halve the green beans. Boil for 5 minutes until just tender, adding the rinsed haricots for the last minute.
  - Meanwhile, finely chop the shallot and whisk with the vinegar, mustard, salt and oil.
  - Drain the beans thoroughly and dress them while hot, so that they drink up the vinaigrette.
  - Cool for 5 minutes, then fold in the halved tomatoes and chopped herbs.
illustration: { layout: salad, blended: [] }
