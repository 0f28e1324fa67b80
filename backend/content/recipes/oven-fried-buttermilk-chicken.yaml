title: Oven-fried buttermilk chicken
mealType: dinner
cuisine: American
prepMinutes: 110
servings: 4
ingredients:
  skinless chicken drumsticks: 950 g
  buttermilk: 200 ml
  wholemeal breadcrumbs: 90 g
  polenta: 40 g
  spring greens: 450 g
  frozen sweetcorn: 300 g
  smoked paprika: 2 tsp
  garlic granules: 2 tsp
  cayenne pepper: 0.5 tsp
  cider vinegar: 1 tbsp
  rapeseed oil: 2 tbsp
  salt: 0.25 tsp
steps:
  - Slash the drumsticks and steep in the buttermilk, garlic granules, cayenne and salt in the fridge for 1 hour.
  - Heat the oven to 210 °C (190 °C fan). Rub the oil through the breadcrumbs, polenta and paprika. Shake off the drumsticks and roll them in the crumbs.
  - Bake on a rack over a tray for 40 minutes, turning once, until crunchy and cooked to the bone.
  - Simmer the shredded greens and sweetcorn for 5 minutes, drain, toss with the vinegar and serve alongside.
illustration: { layout: plate, blended: [] }
