title: Rajma
mealType: dinner
cuisine: Indian
prepMinutes: 45
servings: 2
ingredients:
  tinned kidney beans (drained): 350 g
  brown basmati rice: 50 g
  tomato: 3
  onion: 1
  garlic clove: 3
  fresh ginger: 15 g
  rapeseed oil: 1 tbsp
  bay leaf: 1
  cumin seeds: 1 tsp
  ground coriander: 2 tsp
  cayenne pepper: 0.25 tsp
  garam masala: 1 tsp
  salt: 0.125 tsp
steps:
  - Finely chop the onion. Fry with the cumin and bay leaf in the oil over a medium heat for 10 minutes until deep gold. Meanwhile, start boiling the rice, allowing 25 minutes.
  - Blend the tomatoes, garlic and ginger. Add to the onion with the coriander and cayenne, and cook for 8 minutes until thick and glossy.
  - Add the beans, salt and 250 ml water. Simmer for 15 minutes, mashing a ladleful against the pan.
  - Remove the bay leaf, stir in the garam masala and spoon over the drained rice.
illustration: { layout: stew, blended: [tomato] }
