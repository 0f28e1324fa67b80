title: Lentil bara with tomato achar
mealType: breakfast
cuisine: Nepali
prepMinutes: 210
servings: 2
ingredients:
  dried moong dal: 80 g
  dried red lentils: 40 g
  tomato: 3
  sesame seeds: 15 g
  fresh ginger: 15 g
  garlic clove: 2
  red chilli: 1
  rapeseed oil: 1 tbsp
  ground cumin: 1 tsp
  salt: 0.25 tsp
steps:
  - Soak the dal and lentils for 3 hours. Drain and blend with the ginger, cumin, half the salt and just enough water for a thick, fluffy paste.
  - Grill the tomatoes, chilli and unpeeled garlic on high for 10 minutes, until charred. Toast the sesame seeds, then peel the garlic and blend all four with the remaining salt.
  - Heat the oil over a medium heat, drop in spoonfuls of the lentil paste and flatten to 1 cm. Fry for 4 minutes a side, until cooked through.
  - Serve with the achar.
illustration: { layout: patties, blended: [dried moong dal, dried red lentils] }
