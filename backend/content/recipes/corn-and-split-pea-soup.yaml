title: Corn and split pea soup
mealType: lunch
cuisine: Trinidadian
prepMinutes: 80
servings: 4
ingredients:
  dried yellow split peas: 220 g
  frozen sweetcorn: 280 g
  pumpkin: 300 g
  carrot: 2
  onion: 1
  garlic clove: 4
  Scotch bonnet chilli: 1
  light coconut milk: 200 ml
  gluten-free reduced-salt vegetable stock: 800 ml
  rapeseed oil: 1 tbsp
  fresh thyme: 4 g
  fresh coriander: 20 g
steps:
  - Chop the onion and garlic and soften in the oil with the thyme leaves over a medium heat for 5 minutes.
  - Add the rinsed split peas, stock and 900 ml water. Boil for 10 minutes, then simmer for 35, until soft. Whisk to break them up.
  - Add the cubed pumpkin, sliced carrots, sweetcorn, coconut milk and the whole, unpierced chilli. Simmer for 20 minutes, stirring carefully.
  - Remove the chilli and stir in the chopped coriander.
illustration: { layout: soup, blended: [dried yellow split peas, light coconut milk] }
