title: Rosemary white bean dip
mealType: snack
cuisine: Italian
prepMinutes: 12
servings: 4
ingredients:
  tinned cannellini beans (drained): 240 g
  red pepper: 1
  celery stick: 3
  olive oil: 2 tbsp
  garlic clove: 2
  fresh rosemary: 3 g
  lemon: 0.5
  black pepper: 0.25 tsp
  salt: 0.125 tsp
steps:
  - Slice the garlic and finely chop the rosemary leaves. Warm them in the oil over a low heat for 3 minutes, until the garlic is barely golden.
  - Rinse the beans and blend with the lemon juice, salt, black pepper and most of the scented oil, adding a splash of water to make a soft purée.
  - Spoon the remaining oil on top. Cut the red pepper and celery into sticks for dipping.
illustration: { layout: dip, blended: [tinned cannellini beans (drained)] }
