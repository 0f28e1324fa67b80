title: Bean pupusas with curtido
mealType: lunch
cuisine: Salvadoran
prepMinutes: 45
servings: 2
ingredients:
  masa harina: 85 g
  tinned kidney beans (drained): 220 g
  white cabbage: 220 g
  carrot: 1
  onion: 0.5
  jalapeño: 1
  garlic clove: 2
  ground cumin: 1 tsp
  dried oregano: 1 tsp
  cider vinegar: 3 tbsp
  rapeseed oil: 4 tsp
  salt: 0.25 tsp
steps:
  - Shred the cabbage, scald with boiling water and drain. Toss with the grated carrot, sliced jalapeño, oregano, vinegar and half the salt and leave to pickle.
  - Finely chop the onion and garlic and fry in half the oil for 6 minutes. Add the cumin and beans, mash to a stiff paste and cool.
  - Knead the masa with the remaining salt and about 125 ml warm water. Shape into balls, hollow, fill with beans, seal and pat out 1 cm thick.
  - Cook in the remaining oil over a medium heat for 4–5 minutes a side until spotted brown. Top with the curtido.
illustration: { layout: patties, blended: [masa harina, tinned kidney beans (drained)] }
