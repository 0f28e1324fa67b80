title: Gemista
mealType: dinner
cuisine: Greek
prepMinutes: 100
servings: 4
ingredients:
  red pepper: 4
  tomato: 4
  short-grain brown rice: 130 g
  tinned green lentils (drained): 240 g
  courgette: 1
  onion: 1
  pumpkin seeds: 30 g
  garlic clove: 3
  fresh mint: 15 g
  fresh parsley: 15 g
  olive oil: 4 tbsp
  salt: 0.5 tsp
steps:
  - Heat the oven to 180 °C (160 °C fan). Boil the rice for 20 minutes and drain. Cut lids from the peppers and tomatoes and hollow them out, chopping the tomato pulp.
  - Soften the chopped onion, garlic and grated courgette in half the oil for 7 minutes. Add the pulp, rice, lentils, seeds, salt and chopped herbs.
  - Fill the shells loosely, replace the lids and pack into a tin. Pour over the remaining oil and 150 ml water.
  - Cover and bake for 40 minutes, then uncover for 25 more until wrinkled and the rice is soft.
illustration: { layout: stuffed, blended: [] }
