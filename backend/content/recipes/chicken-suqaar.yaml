title: Chicken suqaar
mealType: dinner
cuisine: Somali
prepMinutes: 20
servings: 2
ingredients:
  skinless chicken breast: 280 g
  green pepper: 1
  carrot: 2
  onion: 1
  tomato: 1
  garlic clove: 3
  ground cumin: 1.5 tsp
  ground coriander: 1 tsp
  ground cardamom: 0.25 tsp
  fresh coriander: 15 g
  lime: 1
  olive oil: 1 tbsp
  salt: 0.25 tsp
  wholemeal chapati: 2
steps:
  - Cut the chicken, pepper, onion and tomato into 1 cm dice and slice the carrots thinly.
  - Fry the chicken and onion in the oil over a high heat for 4 minutes. Crush in the garlic and add the cumin, ground coriander, cardamom and salt.
  - Add the carrots, pepper, tomato and 75 ml water. Cover and cook over a medium heat for 6 minutes until the carrots are tender and the chicken is cooked through.
  - Stir in the chopped fresh coriander and lime juice and serve with the warmed chapatis.
illustration: { layout: stir_fry, blended: [] }
