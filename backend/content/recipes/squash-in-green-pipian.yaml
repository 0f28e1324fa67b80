title: Squash in green pipián
mealType: dinner
cuisine: Mexican
prepMinutes: 40
servings: 2
ingredients:
  butternut squash: 450 g
  tinned cannellini beans (drained): 220 g
  pumpkin seeds: 55 g
  green pepper: 1
  onion: 0.5
  jalapeño: 2
  garlic clove: 2
  fresh coriander: 30 g
  ground cumin: 0.5 tsp
  lime: 1
  rapeseed oil: 2 tsp
  salt: 0.25 tsp
steps:
  - Heat the oven to 220 °C (200 °C fan). Cut the squash into wedges and the pepper and onion into chunks. Toss with the oil, garlic and halved jalapeños and roast for 25 minutes.
  - Toast the pumpkin seeds in a dry pan for 3 minutes until popping. Save a spoonful.
  - Blend the rest with the coriander, cumin, salt, 250 ml water and all the roasted vegetables except the squash.
  - Simmer the sauce gently with the beans for 6 minutes, then add the lime juice. Top with the squash and reserved seeds.
illustration: { layout: stew, blended: [pumpkin seeds, fresh coriander, green pepper] }
