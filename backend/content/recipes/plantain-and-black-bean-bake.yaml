title: Plantain and black bean bake
mealType: dinner
cuisine: Venezuelan
prepMinutes: 55
servings: 2
ingredients:
  tinned black beans (drained): 320 g
  plantain: 0.75
  red pepper: 1
  onion: 0.5
  tinned chopped tomatoes: 200 g
  garlic clove: 3
  ground cumin: 1.5 tsp
  smoked paprika: 1 tsp
  avocado: 0.5
  lime: 0.5
  olive oil: 2 tsp
  salt: 0.125 tsp
steps:
  - Heat the oven to 200 °C (180 °C fan). Dice the pepper, onion and garlic and soften in half the oil over a medium heat for 8 minutes.
  - Add the cumin, paprika, tomatoes, beans, salt and 75 ml water. Simmer for 8 minutes, crushing some of the beans, and spread in a small baking dish.
  - Peel the plantain, slice thinly lengthways and overlap on top. Brush with the remaining oil and bake for 25 minutes until tender and golden.
  - Mash the avocado with the lime juice and spoon onto each serving.
illustration: { layout: gratin, blended: [plantain] }
