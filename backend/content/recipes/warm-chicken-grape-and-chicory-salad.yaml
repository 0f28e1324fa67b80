title: Warm chicken, grape and chicory salad
mealType: lunch
cuisine: French
prepMinutes: 20
servings: 2
ingredients:
  skinless boneless chicken thighs: 260 g
  head of chicory: 2
  green beans: 200 g
  grapes: 120 g
  hazelnuts: 25 g
  shallot: 2
  olive oil: 4 tsp
  balsamic vinegar: 1 tbsp
  fresh thyme: 2 g
  salt: 0.25 tsp
steps:
  - Cut the chicken into strips and season with the salt and thyme leaves. Fry in half the oil over a medium-high heat for 7 minutes until browned and cooked through.
  - Meanwhile, boil the trimmed beans for 4 minutes and drain.
  - Add the sliced shallots and halved grapes to the chicken for 2 minutes, then swirl in the vinegar and remaining oil.
  - Spoon over the beans and chicory leaves, with all the pan juices, and scatter with the chopped hazelnuts.
illustration: { layout: salad, blended: [] }
