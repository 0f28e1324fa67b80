title: Gujarati undhiyu
mealType: dinner
cuisine: Indian
prepMinutes: 55
servings: 2
ingredients:
  aubergine: 1
  sweet potatoes: 180 g
  green beans: 150 g
  frozen broad beans: 150 g
  gram flour: 60 g
  fresh coriander: 40 g
  desiccated coconut: 10 g
  green chilli: 2
  fresh ginger: 15 g
  ground cumin: 2 tsp
  ground fenugreek: 0.25 tsp
  lemon: 0.5
  rapeseed oil: 4 tsp
  salt: 0.25 tsp
steps:
  - Blend the coriander, coconut, chillies, ginger, cumin, salt and lemon juice with a splash of water.
  - Mix a spoonful with the gram flour, fenugreek and just enough water for a stiff dough. Roll into small dumplings, brown in the oil in a casserole for 4 minutes and lift out.
  - Cut the aubergine, sweet potatoes and green beans into chunks and coat in the remaining paste. Add to the pot with the broad beans and 200 ml water.
  - Set the dumplings on top, cover tightly and cook on low for 30 minutes, shaking occasionally, until all is tender.
illustration: { layout: stew, blended: [] }
