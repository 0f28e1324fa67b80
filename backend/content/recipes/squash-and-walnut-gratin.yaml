title: Squash and walnut gratin
mealType: dinner
cuisine: French
prepMinutes: 65
servings: 4
ingredients:
  butternut squash: 900 g
  tinned butter beans (drained): 400 g
  leek: 2
  walnuts: 60 g
  soft goat's cheese: 80 g
  wholemeal breadcrumbs: 40 g
  reduced-salt vegetable stock: 150 ml
  garlic clove: 2
  dried sage: 2 tsp
  ground nutmeg: 0.25 tsp
  olive oil: 2 tbsp
steps:
  - Heat the oven to 190 °C (170 °C fan). Soften the sliced leeks and garlic in half the oil over a medium heat for 7 minutes, then add the beans, sage and nutmeg.
  - Peel the squash and slice it 5 mm thick. Layer with the leek mixture in a baking dish, pour in the stock, cover and bake for 30 minutes.
  - Mix the chopped walnuts, breadcrumbs and remaining oil. Scatter over the top and dot with the cheese.
  - Bake uncovered for 15 minutes until crunchy and a knife slides through easily.
illustration: { layout: gratin, blended: [] }
