title: Santorini fava with red onion
mealType: snack
cuisine: Greek
prepMinutes: 60
servings: 4
ingredients:
  dried yellow split peas: 140 g
  red onion: 1
  olive oil: 2 tbsp
  lemon: 1
  garlic clove: 2
  capers: 1 tbsp
  bay leaf: 1
  dried oregano: 0.5 tsp
  salt: 0.125 tsp
steps:
  - Rinse the split peas and put them in a pan with 600 ml water. Boil for 10 minutes, skimming off the foam.
  - Chop half the onion and add it with the garlic and bay. Simmer gently for 40 minutes, until the peas collapse, adding water if they stick.
  - Remove the bay and blend with the lemon juice, salt and half the oil.
  - Serve warm, topped with the remaining onion, thinly sliced, the capers, oregano and remaining oil.
illustration: { layout: dip, blended: [dried yellow split peas] }
