title: Hunter's chicken with green beans
mealType: dinner
cuisine: British
prepMinutes: 45
servings: 2
ingredients:
  skinless chicken breast: 280 g
  lean back bacon: 40 g
  reduced-fat Cheddar: 30 g
  sweet potatoes: 250 g
  green beans: 250 g
  passata: 120 g
  smoked paprika: 1.5 tsp
  balsamic vinegar: 2 tsp
  garlic granules: 0.5 tsp
  rapeseed oil: 2 tsp
steps:
  - Heat the oven to 200 °C (180 °C fan). Cut the sweet potatoes into thin wedges and toss with the oil on a tray.
  - Wrap the chicken in the bacon, put in a small dish and bake alongside the wedges for 20 minutes.
  - Simmer the passata, paprika, vinegar and garlic granules for 5 minutes until sticky. Spoon over the chicken, top with the grated cheese and bake for 10 minutes more, until no pink remains.
  - Boil the trimmed beans for 5 minutes and serve with the chicken and wedges.
illustration: { layout: plate, blended: [passata] }
