title: Kale, apple and cheddar salad
mealType: lunch
cuisine: American
prepMinutes: 12
servings: 2
ingredients:
  kale: 180 g
  apple: 1
  reduced-fat Cheddar: 50 g
  tinned cannellini beans (drained): 160 g
  almonds: 25 g
  olive oil: 1 tbsp
  lemon: 1
  Dijon mustard: 1 tsp
  garlic clove: 0.5
  black pepper: 0.25 tsp
steps:
  - Whisk the lemon juice, oil, mustard, grated garlic and pepper in a large bowl.
  - Strip the kale from its stalks and cut into fine ribbons. Rub the dressing into it for 2 minutes until dark and tender.
  - Toast the almonds in a dry pan over a medium heat for 3 minutes and chop.
  - Toss the kale with the rinsed beans and thinly sliced apple, then crumble over the cheese and add the nuts.
illustration: { layout: salad, blended: [] }
