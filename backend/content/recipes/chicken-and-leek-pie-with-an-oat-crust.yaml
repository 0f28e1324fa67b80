title: Chicken and leek pie with an oat crust
mealType: dinner
cuisine: British
prepMinutes: 60
servings: 4
ingredients:
  skinless boneless chicken thighs: 500 g
  leek: 3
  frozen peas: 200 g
  wholemeal flour: 100 g
  porridge oats: 40 g
  semi-skimmed milk: 300 ml
  cornflour: 4 tsp
  wholegrain mustard: 1 tbsp
  fresh tarragon: 8 g
  rapeseed oil: 3 tbsp
  salt: 0.25 tsp
steps:
  - Heat the oven to 200 °C (180 °C fan). Mix the flour, oats, half the salt and two-thirds of the oil with enough cold water for a firm dough.
  - Dice the chicken and brown in the remaining oil over a high heat. Add the sliced leeks, lower the heat and soften for 8 minutes.
  - Whisk the cornflour into the milk, pour in and stir until thick. Add the peas, mustard, chopped tarragon and remaining salt and tip into a pie dish.
  - Roll the dough thinly, lay over the top and cut a vent. Bake for 30 minutes until crisp, bubbling and the chicken is cooked through.
illustration: { layout: gratin, blended: [wholemeal flour, porridge oats, semi-skimmed milk] }
