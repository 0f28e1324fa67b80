title: Chicken noodle soup
mealType: lunch
cuisine: American
prepMinutes: 35
servings: 2
ingredients:
  skinless chicken breast: 220 g
  wholewheat noodles: 80 g
  carrot: 2
  celery stick: 2
  onion: 0.5
  frozen peas: 80 g
  reduced-salt chicken stock: 350 ml
  olive oil: 2 tsp
  bay leaf: 1
  dried thyme: 0.5 tsp
  fresh parsley: 10 g
  black pepper: 0.25 tsp
steps:
  - Slice the carrots and celery, chop the onion and soften in the oil over a medium heat for 6 minutes.
  - Add the chicken, bay, thyme, stock and 600 ml water. Poach gently for 15 minutes, until no pink remains, then lift out the chicken and the bay.
  - Break in the noodles, add the peas and boil for 5 minutes, until tender.
  - Shred the chicken into the soup and finish with the chopped parsley and pepper.
illustration: { layout: soup, blended: [] }
