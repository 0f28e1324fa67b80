title: Légume with pikliz
mealType: dinner
cuisine: Haitian
prepMinutes: 60
servings: 2
ingredients:
  aubergine: 1
  white cabbage: 350 g
  carrot: 2
  spinach: 100 g
  tinned butter beans (drained): 300 g
  onion: 1
  garlic clove: 4
  tomato purée: 2 tbsp
  dried thyme: 1 tsp
  ground cloves: 0.125 tsp
  Scotch bonnet chilli: 0.5
  cider vinegar: 3 tbsp
  olive oil: 4 tsp
  salt: 0.125 tsp
steps:
  - For the pikliz, finely shred a third of the cabbage, half the carrots and the deseeded chilli. Toss with the vinegar and set aside.
  - Chop the onion and garlic and fry in the oil over a medium heat for 5 minutes. Stir in the purée, thyme and cloves for 2 minutes.
  - Chop the aubergine and remaining cabbage and carrot. Add with the salt and 250 ml water, cover and braise for 30 minutes until very soft.
  - Mash coarsely, add the beans and spinach and cook for 8 minutes. Top with the drained pikliz.
illustration: { layout: stew, blended: [aubergine] }
