title: Turkey, orange and watercress salad
mealType: lunch
cuisine: French
prepMinutes: 18
servings: 2
ingredients:
  turkey breast: 250 g
  orange: 2
  watercress: 80 g
  fennel bulb: 1
  hazelnuts: 25 g
  olive oil: 4 tsp
  red wine vinegar: 2 tsp
  ground coriander: 1 tsp
  Dijon mustard: 1 tsp
  salt: 0.25 tsp
steps:
  - Cut the turkey into 1.5 cm steaks and rub with the coriander, salt and a little of the oil. Fry over a medium-high heat for 4 minutes a side until cooked through, then rest.
  - Cut the peel from the oranges and slice them, catching the juice. Whisk it with the mustard, vinegar and remaining oil.
  - Shave the fennel and toss with the watercress, oranges and dressing.
  - Slice the turkey, lay it on top and add the crushed hazelnuts.
illustration: { layout: salad, blended: [] }
