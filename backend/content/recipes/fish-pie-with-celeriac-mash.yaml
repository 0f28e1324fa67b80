title: Fish pie with celeriac mash
mealType: dinner
cuisine: British
prepMinutes: 60
servings: 4
ingredients:
  cod fillet: 300 g
  salmon fillet: 240 g
  celeriac: 600 g
  potatoes: 300 g
  leek: 2
  frozen peas: 250 g
  semi-skimmed milk: 400 ml
  cornflour: 2 tbsp
  Dijon mustard: 2 tsp
  fresh dill: 10 g
  olive oil: 1 tbsp
  black pepper: 0.5 tsp
steps:
  - Heat the oven to 200 °C (180 °C fan). Peel and cube the celeriac and potatoes, boil for 18 minutes, then drain thoroughly and mash with the pepper.
  - Meanwhile, soften the sliced leeks in the oil over a medium heat for 8 minutes. Whisk the cornflour into the milk, pour in and stir until thick. Add the mustard, peas and chopped dill.
  - Skin the fish, cut into large chunks and fold through the sauce in a baking dish.
  - Top with the mash and bake for 30 minutes until browned and bubbling and the fish in the centre flakes.
illustration: { layout: gratin, blended: [celeriac, potatoes, semi-skimmed milk] }
