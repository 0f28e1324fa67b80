title: Hoppin' John
mealType: lunch
cuisine: American
prepMinutes: 35
servings: 2
ingredients:
  tinned black-eyed beans (drained): 280 g
  brown basmati rice: 70 g
  spring greens: 120 g
  green pepper: 1
  celery stick: 1
  onion: 0.5
  garlic clove: 2
  smoked paprika: 2 tsp
  dried thyme: 1 tsp
  hot pepper sauce: 1 tsp
  cider vinegar: 2 tsp
  rapeseed oil: 4 tsp
steps:
  - Boil the rice for 25 minutes until tender and drain.
  - Meanwhile, dice the onion, pepper and celery and fry in the oil over a medium heat for 8 minutes. Add the chopped garlic, paprika and thyme.
  - Add the beans, finely shredded greens and 150 ml water. Cover and simmer for 10 minutes until the greens are soft.
  - Fold in the rice, let it soak up the last of the liquid and season with the pepper sauce and vinegar.
illustration: { layout: pilaf, blended: [] }
