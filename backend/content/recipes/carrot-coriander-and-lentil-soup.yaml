title: Carrot, coriander and lentil soup
mealType: lunch
cuisine: British
prepMinutes: 35
servings: 2
ingredients:
  carrot: 5
  dried red lentils: 100 g
  onion: 0.5
  garlic clove: 2
  gluten-free reduced-salt vegetable stock: 350 ml
  olive oil: 1 tbsp
  ground coriander: 2 tsp
  fresh coriander: 20 g
  pumpkin seeds: 20 g
  lemon: 0.5
steps:
  - Chop the onion, garlic and coriander stalks and soften in the oil over a medium heat for 5 minutes. Stir in the ground coriander.
  - Add the sliced carrots, rinsed lentils, stock and 550 ml water. Cover and simmer for 20 minutes, until everything is soft.
  - Meanwhile, toast the pumpkin seeds in a dry pan until they pop.
  - Blend the soup with the lemon juice. Stir in the chopped coriander leaves and top with the seeds.
illustration: { layout: soup, blended: [carrot, dried red lentils, onion] }
