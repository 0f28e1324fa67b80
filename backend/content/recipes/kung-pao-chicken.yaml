title: Kung pao chicken
mealType: dinner
cuisine: Chinese
prepMinutes: 20
servings: 2
ingredients:
  skinless chicken breast: 260 g
  red pepper: 1
  celery stick: 2
  spring onion: 5
  unsalted peanuts: 35 g
  garlic clove: 3
  chilli flakes: 1.5 tsp
  reduced-salt soy sauce: 4 tsp
  rice vinegar: 1 tbsp
  honey: 1 tsp
  cornflour: 2 tsp
  rapeseed oil: 2 tsp
  bulgur wheat: 70 g
steps:
  - Boil the bulgur for 10 minutes and drain. Meanwhile, cut the chicken, pepper, celery and spring onions into 1.5 cm pieces and slice the garlic.
  - Toss the chicken with half the cornflour. Mix the rest with the soy sauce, vinegar, honey and 4 tbsp water.
  - Stir-fry the chicken in the oil over a high heat for 4 minutes. Add the chilli flakes, garlic and vegetables and toss for 3 minutes until the chicken is cooked through.
  - Add the sauce and peanuts, stir until shiny and serve on the bulgur.
illustration: { layout: stir_fry, blended: [] }
