title: Cervelle de canut with crudités
mealType: snack
cuisine: French
prepMinutes: 12
servings: 2
ingredients:
  quark: 180 g
  radishes: 100 g
  cauliflower: 100 g
  shallot: 0.5
  garlic clove: 0.5
  fresh chives: 6 g
  fresh tarragon: 3 g
  olive oil: 2 tsp
  white wine vinegar: 1 tsp
  black pepper: 0.25 tsp
  salt: 0.125 tsp
steps:
  - Whisk the quark with the oil, vinegar, salt and pepper for a minute, until light.
  - Chop the shallot, garlic, chives and tarragon as finely as you can and fold them in. Leave for 5 minutes so the flavours mingle.
  - Trim the radishes, break the cauliflower into small florets and serve raw with the dip.
illustration: { layout: dip, blended: [quark] }
