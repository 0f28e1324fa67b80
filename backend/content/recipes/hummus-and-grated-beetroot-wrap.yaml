title: Hummus and grated beetroot wrap
mealType: lunch
cuisine: Everyday
prepMinutes: 10
servings: 2
ingredients:
  wholemeal tortilla: 2
  hummus: 150 g
  beetroot: 180 g
  apple: 0.5
  rocket: 40 g
  sunflower seeds: 20 g
  cumin seeds: 0.5 tsp
  lemon: 0.5
  fresh mint: 5 g
steps:
  - Toast the sunflower and cumin seeds in a dry pan over a medium heat for 2 minutes. Tip out, then warm the tortillas in the pan for a few seconds.
  - Peel the raw beetroot and grate coarsely with the apple. Toss with the lemon juice, seeds and shredded mint.
  - Spread the tortillas thickly with hummus and lay the rocket and beetroot down the middle.
  - Tuck in the ends, roll firmly and cut on the diagonal.
illustration: { layout: wrap, blended: [hummus] }
