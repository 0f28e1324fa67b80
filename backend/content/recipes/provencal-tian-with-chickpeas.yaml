title: Provençal tian with chickpeas
mealType: dinner
cuisine: French
prepMinutes: 80
servings: 4
ingredients:
  courgette: 2
  aubergine: 1
  tomato: 6
  tinned chickpeas (drained): 640 g
  onion: 2
  garlic clove: 4
  black olives: 40 g
  fresh thyme: 6 g
  olive oil: 4 tbsp
  salt: 0.125 tsp
  black pepper: 0.5 tsp
steps:
  - Heat the oven to 190 °C (170 °C fan). Soften the sliced onions and garlic in a third of the oil over a medium heat for 10 minutes. Add the chickpeas, chopped olives and 100 ml water, crush lightly and spread in a baking dish.
  - Slice the courgettes, aubergine and tomatoes into 5 mm rounds. Stand them upright on top in tight, alternating rows.
  - Sprinkle with the thyme leaves, salt, pepper and remaining oil.
  - Cover and bake for 30 minutes, then uncover for 25 more until soft and caramelised at the edges.
illustration: { layout: gratin, blended: [] }
