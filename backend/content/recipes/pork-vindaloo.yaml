title: Pork vindaloo
mealType: dinner
cuisine: Indian
prepMinutes: 65
servings: 2
ingredients:
  lean pork loin steaks: 300 g
  new potatoes: 250 g
  green beans: 200 g
  onion: 1
  tinned chopped tomatoes: 200 g
  garlic clove: 6
  fresh ginger: 15 g
  red wine vinegar: 2 tbsp
  paprika: 1 tbsp
  cayenne pepper: 1 tsp
  ground cumin: 1 tsp
  ground cloves: 0.125 tsp
  rapeseed oil: 1 tbsp
  salt: 0.25 tsp
steps:
  - Blend the garlic, ginger, vinegar, paprika, cayenne, cumin, cloves and salt to a paste. Cube the pork, coat well and leave for 20 minutes.
  - Meanwhile, slice the onion and fry in the oil over a medium heat for 10 minutes until brown.
  - Add the pork with all its marinade and fry for 4 minutes. Halve the potatoes and add with the tomatoes and 200 ml water.
  - Cover and simmer gently for 25 minutes until the pork and potatoes are tender, adding the halved beans for the last 10. The sauce should be thick, hot and sour.
illustration: { layout: stew, blended: [tinned chopped tomatoes] }
