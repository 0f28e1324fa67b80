title: Hara bhara kebabs
mealType: snack
cuisine: Indian
prepMinutes: 35
servings: 4
ingredients:
  spinach: 200 g
  frozen peas: 150 g
  potatoes: 150 g
  gram flour: 35 g
  fresh ginger: 10 g
  green chilli: 1
  fresh coriander: 15 g
  garam masala: 1 tsp
  rapeseed oil: 4 tsp
  salt: 0.25 tsp
steps:
  - Dice the potatoes and boil for 10 minutes, adding the peas for the last 2. Drain well and mash.
  - Wilt the spinach, squeeze it very dry and chop finely with the ginger, chilli and coriander.
  - Toast the gram flour in a dry pan for 2 minutes. Mix everything with the garam masala and salt and shape into small patties.
  - Fry in the oil over a medium heat for 4 minutes a side, until crusted.
illustration: { layout: patties, blended: [spinach, frozen peas, potatoes, gram flour] }
