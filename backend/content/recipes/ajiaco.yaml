title: Ajiaco
mealType: dinner
cuisine: Colombian
prepMinutes: 55
servings: 2
ingredients:
  skinless chicken breast: 260 g
  potatoes: 150 g
  new potatoes: 150 g
  frozen sweetcorn: 120 g
  spring onion: 4
  garlic clove: 2
  fresh coriander: 20 g
  dried oregano: 1.5 tsp
  reduced-salt chicken stock: 300 ml
  avocado: 0.75
  capers: 1 tbsp
steps:
  - Tie the spring onions and coriander stalks in a bundle. Simmer with the chicken, crushed garlic, stock and 600 ml water for 15 minutes until the chicken is cooked through. Lift it out, shred and chill.
  - Peel and thinly slice the large potatoes and halve the new ones. Simmer in the broth for 25 minutes, stirring, until the slices dissolve and thicken it.
  - Discard the bundle. Add the sweetcorn, oregano and chicken and simmer for 5 minutes until piping hot.
  - Top each bowl with sliced avocado, capers and the coriander leaves.
illustration: { layout: soup, blended: [potatoes] }
