title: Turkey and wild rice soup
mealType: lunch
cuisine: American
prepMinutes: 70
servings: 4
ingredients:
  turkey breast: 400 g
  wild rice: 150 g
  chestnut mushrooms: 250 g
  carrot: 3
  celery stick: 3
  onion: 1
  kale: 180 g
  reduced-salt chicken stock: 550 ml
  semi-skimmed milk: 200 ml
  wholemeal flour: 25 g
  olive oil: 2 tbsp
  dried sage: 2 tsp
  black pepper: 0.5 tsp
steps:
  - Dice the onion, carrots and celery, slice the mushrooms and fry in the oil over a medium heat for 8 minutes. Stir in the flour and sage.
  - Add the rice, stock and 1.1 litres water. Cover and simmer for 30 minutes.
  - Add the turkey in large pieces and simmer for 15 minutes, until it is cooked through and the rice has split. Lift out and shred.
  - Cook the shredded kale in the soup for 4 minutes, then add the turkey, milk and pepper and heat through.
illustration: { layout: soup, blended: [semi-skimmed milk] }
