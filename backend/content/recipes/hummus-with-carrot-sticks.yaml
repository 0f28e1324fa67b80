title: Hummus with carrot sticks
mealType: snack
cuisine: Lebanese
prepMinutes: 10
servings: 4
ingredients:
  tinned chickpeas (drained): 240 g
  carrot: 4
  tahini: 40 g
  lemon: 1
  garlic clove: 1
  ground cumin: 0.5 tsp
  olive oil: 2 tsp
  paprika: 0.25 tsp
  salt: 0.125 tsp
steps:
  - Crush the garlic and blend it with the tahini, lemon juice and a good splash of ice-cold water until pale and thick.
  - Rinse the chickpeas, add them with the cumin and salt and blend for a full 3 minutes, trickling in more water until completely smooth.
  - Swirl into a bowl, pour the oil into the hollows and dust with the paprika. Cut the carrots into sticks for dipping.
illustration: { layout: dip, blended: [tinned chickpeas (drained), tahini] }
