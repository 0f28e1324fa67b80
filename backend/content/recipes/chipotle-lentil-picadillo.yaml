title: Chipotle lentil picadillo
mealType: dinner
cuisine: Mexican
prepMinutes: 20
servings: 2
ingredients:
  tinned green lentils (drained): 340 g
  tinned chopped tomatoes: 250 g
  carrot: 1
  courgette: 1
  onion: 1
  garlic clove: 2
  chipotle paste: 2 tsp
  ground cumin: 1 tsp
  ground cinnamon: 0.25 tsp
  green olives: 15 g
  olive oil: 1 tbsp
  corn tortilla: 3
steps:
  - Cut the carrot, courgette and onion into pea-sized dice. Fry in the oil over a medium-high heat for 5 minutes.
  - Crush in the garlic and stir in the chipotle, cumin and cinnamon for 30 seconds.
  - Add the lentils, tomatoes, sliced olives and a splash of water. Cover and simmer for 7 minutes until the carrot is tender and the mixture holds on a spoon.
  - Meanwhile, toast the tortillas in a hot dry pan until crisp at the edges and cut into wedges for scooping.
illustration: { layout: stew, blended: [tinned chopped tomatoes] }
