title: Empedrat cod and bean salad
mealType: lunch
cuisine: Spanish
prepMinutes: 18
servings: 2
ingredients:
  cod fillet: 220 g
  tinned haricot beans (drained): 240 g
  tomato: 2
  green pepper: 0.5
  red pepper: 0.5
  spring onion: 3
  black olives: 25 g
  olive oil: 5 tsp
  red wine vinegar: 4 tsp
  bay leaf: 1
steps:
  - Poach the cod with the bay leaf in barely simmering water for 6 minutes until it flakes. Lift on to a plate to cool.
  - Meanwhile, dice the tomatoes and peppers as small as the beans and slice the spring onions.
  - Mix with the rinsed beans, the vinegar and most of the oil.
  - Pull the cod into flakes, checking for bones, and scatter over with the olives and remaining oil.
illustration: { layout: salad, blended: [] }
