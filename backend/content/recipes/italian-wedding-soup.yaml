title: Italian wedding soup
mealType: lunch
cuisine: Italian
prepMinutes: 40
servings: 4
ingredients:
  lean turkey mince: 360 g
  wholewheat orzo: 150 g
  kale: 250 g
  carrot: 3
  celery stick: 2
  onion: 1
  wholemeal breadcrumbs: 40 g
  Parmesan: 25 g
  garlic clove: 2
  reduced-salt chicken stock: 550 ml
  olive oil: 1 tbsp
  fennel seeds: 1 tsp
  black pepper: 0.5 tsp
steps:
  - Mix the turkey with the breadcrumbs, crushed garlic and fennel seeds, pepper and half the grated Parmesan. Roll into marble-sized balls.
  - Finely dice the onion, carrots and celery and soften in the oil over a medium heat for 8 minutes.
  - Add the stock and 1.1 litres water and bring to a simmer. Slip in the meatballs and orzo and cook for 6 minutes.
  - Add the shredded kale and simmer for 5 minutes, until the meatballs are cooked through. Top with the remaining Parmesan.
illustration: { layout: soup, blended: [] }
