title: Stuffed courgettes with herby lentils
mealType: lunch
cuisine: British
prepMinutes: 50
servings: 2
ingredients:
  courgette: 3
  tinned green lentils (drained): 280 g
  onion: 1
  tomato: 2
  sunflower seeds: 30 g
  garlic clove: 2
  fresh parsley: 15 g
  dried sage: 1 tsp
  tomato purée: 1 tbsp
  olive oil: 4 tsp
  salt: 0.125 tsp
steps:
  - Heat the oven to 200 °C (180 °C fan). Halve the courgettes lengthways and scoop out the middles. Brush with half the oil, sprinkle with the salt and bake for 12 minutes.
  - Chop the scooped flesh, onion and garlic and fry in the remaining oil over a medium heat for 8 minutes. Add the diced tomatoes, purée, sage and lentils and cook until thick.
  - Stir in the chopped parsley and pack into the shells.
  - Top with the seeds and bake for 20 minutes until tender and toasted.
illustration: { layout: stuffed, blended: [] }
