title: Aloo gobi with peas
mealType: dinner
cuisine: Indian
prepMinutes: 35
servings: 2
ingredients:
  cauliflower: 500 g
  new potatoes: 250 g
  frozen peas: 200 g
  onion: 1
  tomato: 1
  fresh ginger: 20 g
  rapeseed oil: 2 tbsp
  cumin seeds: 2 tsp
  ground turmeric: 0.5 tsp
  ground coriander: 2 tsp
  garam masala: 1 tsp
  salt: 0.25 tsp
steps:
  - Cut the cauliflower into small florets and the potatoes into 2 cm pieces. Chop the onion and tomato and shred the ginger.
  - Heat the oil in a wide pan over a medium-high heat. Add the cumin, potatoes and cauliflower and fry for 7 minutes until speckled brown.
  - Stir in the onion and ginger for 3 minutes, then the tomato, turmeric, coriander, salt and 4 tbsp water. Cover and cook on low for 12 minutes until tender.
  - Add the peas and garam masala and toss, uncovered, for 3 minutes until dry.
illustration: { layout: stir_fry, blended: [] }
