title: Mushroom and spinach Wellington
mealType: dinner
cuisine: British
prepMinutes: 80
servings: 4
ingredients:
  portobello mushroom: 4
  spinach: 300 g
  wholemeal flour: 180 g
  tinned green lentils (drained): 240 g
  walnuts: 50 g
  onion: 1
  garlic clove: 2
  low-fat Greek yogurt: 100 g
  Dijon mustard: 1 tbsp
  fresh thyme: 4 g
  olive oil: 3 tbsp
  salt: 0.375 tsp
steps:
  - Heat the oven to 200 °C (180 °C fan). Roast the mushrooms for 15 minutes and blot dry. Knead the flour, yogurt, half the salt, two-thirds of the oil and a splash of water into a dough.
  - Soften the chopped onion and garlic in the remaining oil over a medium heat for 5 minutes. Mash with the lentils, chopped walnuts, thyme leaves and remaining salt. Wilt the spinach and squeeze dry.
  - Roll the dough into a thin rectangle and spread with the mustard. Layer the spinach, lentils and mushrooms down the middle and wrap tightly.
  - Score and bake seam down for 35 minutes until crisp. Rest for 5 minutes before slicing.
illustration: { layout: plate, blended: [wholemeal flour, tinned green lentils (drained)] }
