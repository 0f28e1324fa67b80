title: Keema with peas
mealType: dinner
cuisine: Pakistani
prepMinutes: 20
servings: 2
ingredients:
  lean beef mince: 250 g
  frozen peas: 200 g
  onion: 1
  tomato: 2
  garlic clove: 3
  fresh ginger: 15 g
  green chilli: 1
  garam masala: 1 tbsp
  ground turmeric: 0.5 tsp
  rapeseed oil: 1 tsp
  salt: 0.125 tsp
  wholemeal chapati: 2
steps:
  - Finely chop the onion and chilli and fry in the oil over a medium-high heat for 3 minutes.
  - Add the mince and cook for 5 minutes, breaking it up, until browned and cooked through. Meanwhile, chop the tomatoes.
  - Grate in the garlic and ginger, then add the tomatoes, turmeric, salt, most of the garam masala and 100 ml water. Simmer briskly for 5 minutes.
  - Stir in the peas for 3 minutes until hot and the pan is nearly dry. Sprinkle with the remaining garam masala and serve with the warmed chapatis.
illustration: { layout: stew, blended: [] }
