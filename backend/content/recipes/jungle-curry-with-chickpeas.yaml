title: Jungle curry with chickpeas
mealType: dinner
cuisine: Thai
prepMinutes: 20
servings: 2
ingredients:
  tinned chickpeas (drained): 360 g
  aubergine: 1
  green beans: 150 g
  red chilli: 2
  shallot: 2
  garlic clove: 3
  lemongrass stalk: 1
  fresh ginger: 20 g
  makrut lime leaf: 4
  gluten-free reduced-salt vegetable stock: 200 ml
  fresh basil: 15 g
  lime: 1
  rapeseed oil: 4 tsp
steps:
  - Blend the chillies, shallots, garlic, ginger and chopped heart of the lemongrass to a rough paste. Dice the aubergine small and halve the beans.
  - Fry the paste and aubergine in the oil over a high heat for 3 minutes, stirring constantly.
  - Add the stock, 250 ml boiling water, torn lime leaves, chickpeas and beans. Cover and simmer briskly for 8 minutes until the aubergine is soft; the broth should stay thin and fiery.
  - Stir in the basil and lime juice and serve in deep bowls.
illustration: { layout: stew, blended: [] }
