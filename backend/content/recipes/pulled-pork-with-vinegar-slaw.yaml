title: Pulled pork with vinegar slaw
mealType: dinner
cuisine: American
prepMinutes: 135
servings: 4
ingredients:
  pork fillet: 600 g
  white cabbage: 450 g
  carrot: 2
  tinned pinto beans (drained): 400 g
  passata: 300 g
  onion: 1
  cider vinegar: 5 tbsp
  smoked paprika: 1 tbsp
  ground cumin: 1 tsp
  soft brown sugar: 2 tsp
  Dijon mustard: 2 tsp
  rapeseed oil: 2 tbsp
  salt: 0.125 tsp
steps:
  - Heat the oven to 150 °C (130 °C fan). Rub the pork with the paprika, cumin and sugar and brown in half the oil in a snug casserole over a medium heat.
  - Add the sliced onion, passata, half the vinegar and 150 ml water. Cover tightly and bake for 1 hour 50 minutes until it shreds easily.
  - Shred the cabbage, grate the carrots and toss with the mustard, salt and the remaining vinegar and oil.
  - Pull the pork into its sauce with two forks, add the beans and simmer for 5 minutes. Serve with the slaw.
illustration: { layout: plate, blended: [passata] }
