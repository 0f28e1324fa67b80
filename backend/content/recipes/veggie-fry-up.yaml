title: Veggie fry-up
mealType: breakfast
cuisine: British
prepMinutes: 30
servings: 2
ingredients:
  new potatoes: 250 g
  egg: 4
  chestnut mushrooms: 200 g
  tomato: 2
  spinach: 100 g
  rapeseed oil: 1 tbsp
  dried sage: 0.5 tsp
  salt: 0.125 tsp
  black pepper: 0.25 tsp
steps:
  - Slice the potatoes thickly, boil for 7 minutes and drain well.
  - Fry them with the sage in two-thirds of the oil over a medium-high heat for 4 minutes. Add the quartered mushrooms and halved tomatoes and cook for 7 minutes, until everything is browned.
  - Wilt the spinach at the side of the pan, season with the salt and pepper and divide between warm plates.
  - Fry the eggs in the remaining oil for 3 minutes and slide on top.
illustration: { layout: plate, blended: [] }
