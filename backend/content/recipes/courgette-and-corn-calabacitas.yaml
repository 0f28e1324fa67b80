title: Courgette and corn calabacitas
mealType: lunch
cuisine: Mexican
prepMinutes: 20
servings: 2
ingredients:
  courgette: 2
  frozen sweetcorn: 160 g
  tinned black beans (drained): 200 g
  tomato: 2
  onion: 0.5
  jalapeño: 1
  garlic clove: 2
  pumpkin seeds: 25 g
  dried oregano: 1 tsp
  fresh coriander: 10 g
  rapeseed oil: 1 tbsp
  salt: 0.25 tsp
steps:
  - Toast the pumpkin seeds in a wide, dry pan over a medium heat for 2 minutes and set aside.
  - Add the oil, chopped onion and diced courgettes and fry over a medium-high heat for 5 minutes.
  - Stir in the chopped garlic, jalapeño and tomatoes with the sweetcorn, rinsed beans, oregano and salt. Cover and simmer for 7 minutes until juicy and just tender.
  - Serve in bowls, scattered with the seeds and coriander.
illustration: { layout: stew, blended: [] }
