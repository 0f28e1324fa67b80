title: Courgetti with avocado and peas
mealType: lunch
cuisine: Everyday
prepMinutes: 15
servings: 2
ingredients:
  courgette: 3
  avocado: 1
  frozen peas: 240 g
  pumpkin seeds: 25 g
  fresh basil: 20 g
  garlic clove: 1
  lemon: 1
  olive oil: 2 tsp
  chilli flakes: 0.25 tsp
  salt: 0.25 tsp
steps:
  - Boil the peas for 2 minutes and drain. Blend a third of them with the avocado, basil, garlic, lemon juice, salt and 4 tbsp water until silky.
  - Spiralise the courgettes or cut into long, thin strands.
  - Fry the seeds and chilli in the oil over a medium-high heat for 1 minute and spoon out. Toss the courgetti in the pan for 2 minutes until barely softened.
  - Off the heat, fold in the sauce and remaining peas. Top with the seeds.
illustration: { layout: noodles, blended: [avocado, fresh basil] }
