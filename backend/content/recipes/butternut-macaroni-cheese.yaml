title: Butternut macaroni cheese
mealType: dinner
cuisine: American
prepMinutes: 50
servings: 4
ingredients:
  wholewheat penne: 210 g
  butternut squash: 450 g
  broccoli: 400 g
  reduced-fat Cheddar: 130 g
  semi-skimmed milk: 300 ml
  wholemeal breadcrumbs: 25 g
  garlic clove: 2
  Dijon mustard: 1 tbsp
  smoked paprika: 0.5 tsp
  olive oil: 1 tbsp
  salt: 0.25 tsp
steps:
  - Heat the oven to 200 °C (180 °C fan). Peel and cube the squash and boil with the garlic for 12 minutes until soft.
  - Boil the pasta for 8 minutes, adding the small broccoli florets for the last 2, and drain.
  - Blend the drained squash and garlic with the milk, mustard, paprika, salt and three-quarters of the grated cheese. Fold through the pasta in a baking dish.
  - Top with the breadcrumbs, oil and remaining cheese and bake for 18 minutes until golden.
illustration: { layout: gratin, blended: [butternut squash, reduced-fat Cheddar, semi-skimmed milk] }
