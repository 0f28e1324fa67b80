title: Salade lyonnaise
mealType: lunch
cuisine: French
prepMinutes: 18
servings: 2
ingredients:
  head of chicory: 3
  mixed salad leaves: 60 g
  egg: 4
  lean back bacon: 50 g
  slice of wholemeal bread: 2
  shallot: 1
  olive oil: 4 tsp
  red wine vinegar: 1 tbsp
  Dijon mustard: 1 tsp
steps:
  - Cube the bread and fry in half the oil over a medium heat for 4 minutes until crisp. Tip into a bowl with the sliced chicory and leaves.
  - Cut the bacon into strips and fry with the chopped shallot in the remaining oil for 4 minutes until golden. Off the heat, stir in the vinegar and mustard.
  - Poach the eggs in barely simmering water for 3 minutes until the whites are set.
  - Toss the hot bacon dressing through the salad and top with the drained eggs.
illustration: { layout: salad, blended: [] }
