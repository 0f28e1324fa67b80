title: Mussels with lemongrass and noodles
mealType: dinner
cuisine: Vietnamese
prepMinutes: 20
servings: 2
ingredients:
  mussels in the shell: 1000 g
  brown rice noodles: 80 g
  mangetout: 200 g
  spring greens: 120 g
  lemongrass stalk: 3
  fresh ginger: 15 g
  garlic clove: 3
  red chilli: 1
  fresh basil: 15 g
  lime: 1
  rapeseed oil: 2 tsp
steps:
  - Scrub and debeard the mussels, discarding any that are cracked or stay open when tapped. Boil the noodles for 4 minutes and drain into bowls.
  - Bruise the lemongrass and cut into lengths. Slice the ginger, garlic and chilli and fry them all in the oil in a large pan for 2 minutes.
  - Add 300 ml boiling water, the shredded greens, mangetout and mussels. Cover and cook on high for 4 minutes until open, discarding any that stay shut.
  - Add the basil and lime juice and ladle over the noodles, leaving the lemongrass behind.
illustration: { layout: noodles, blended: [] }
