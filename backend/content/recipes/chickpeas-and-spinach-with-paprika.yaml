title: Chickpeas and spinach with paprika
mealType: breakfast
cuisine: Spanish
prepMinutes: 15
servings: 2
ingredients:
  tinned chickpeas (drained): 320 g
  spinach: 250 g
  garlic clove: 3
  olive oil: 1 tbsp
  tomato purée: 1 tbsp
  smoked paprika: 1.5 tsp
  ground cumin: 1 tsp
  red wine vinegar: 2 tsp
steps:
  - Fry the sliced garlic in the oil over a medium heat for a minute, until pale gold. Stir in the paprika, cumin and tomato purée.
  - Add the rinsed chickpeas and 150 ml water. Simmer for 5 minutes, mashing about a quarter of them to thicken the juices.
  - Add the spinach in handfuls and cook for 3 minutes, until collapsed.
  - Stir in the vinegar and serve in warm bowls.
illustration: { layout: stew, blended: [] }
