title: Warm spinach and artichoke dip
mealType: snack
cuisine: American
prepMinutes: 30
servings: 4
ingredients:
  frozen spinach: 200 g
  tinned artichoke hearts (drained): 140 g
  quark: 120 g
  light soft cheese: 50 g
  reduced-fat mozzarella: 40 g
  red pepper: 2
  garlic clove: 1
  ground nutmeg: 0.125 tsp
  black pepper: 0.25 tsp
steps:
  - Heat the oven to 190 °C (170 °C fan). Thaw the spinach in a pan over a low heat and squeeze it dry.
  - Chop the artichokes and crush the garlic. Mix with the spinach, quark, soft cheese, nutmeg and black pepper and spread in a small baking dish.
  - Tear the mozzarella over and bake for 18 minutes, until bubbling. Serve with the red peppers, cut into wedges.
illustration: { layout: dip, blended: [frozen spinach, quark, light soft cheese] }
