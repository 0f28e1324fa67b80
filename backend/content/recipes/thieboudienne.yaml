title: Thieboudienne
mealType: dinner
cuisine: Senegalese
prepMinutes: 75
servings: 2
ingredients:
  cod fillet: 300 g
  brown basmati rice: 80 g
  white cabbage: 200 g
  aubergine: 0.5
  carrot: 2
  onion: 1
  tomato purée: 2 tbsp
  fresh parsley: 20 g
  garlic clove: 3
  Scotch bonnet chilli: 0.5
  fish sauce: 1.5 tsp
  lime: 1
  rapeseed oil: 4 tsp
steps:
  - Pound the parsley, garlic and deseeded chilli. Cut slits in the cod, stuff with half the paste and chill.
  - Fry the chopped onion in the oil over a medium heat for 6 minutes, then the purée and remaining paste for 3. Add the fish sauce and 500 ml water.
  - Cut the cabbage, aubergine and carrots into large pieces and simmer, covered, for 18 minutes. Lift out and keep warm, then boil down to about 220 ml broth.
  - Add the rice, cover and cook on low for 30 minutes, laying the cod on top for the last 10 until it flakes. Serve with the vegetables and lime.
illustration: { layout: pilaf, blended: [tomato purée] }
