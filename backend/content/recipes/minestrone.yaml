title: Minestrone
mealType: lunch
cuisine: Italian
prepMinutes: 45
servings: 4
ingredients:
  tinned cannellini beans (drained): 400 g
  tinned chopped tomatoes: 400 g
  wholewheat penne: 100 g
  Savoy cabbage: 200 g
  courgette: 1
  carrot: 2
  celery stick: 2
  onion: 1
  garlic clove: 3
  reduced-salt vegetable stock: 550 ml
  olive oil: 3 tbsp
  dried oregano: 1 tsp
  fresh basil: 15 g
steps:
  - Dice the onion, carrots and celery and cook in two-thirds of the oil over a medium-low heat for 10 minutes. Add the chopped garlic and oregano.
  - Pour in the tomatoes, stock and 900 ml water and simmer for 12 minutes.
  - Add the pasta, beans, diced courgette and shredded cabbage. Simmer for 12 minutes, until the pasta is just tender.
  - Tear in the basil and serve drizzled with the remaining oil.
illustration: { layout: soup, blended: [tinned chopped tomatoes] }
