title: Sardine, fennel and orange salad
mealType: lunch
cuisine: Italian
prepMinutes: 12
servings: 2
ingredients:
  tinned sardines (drained): 170 g
  fennel bulb: 1.5
  orange: 2
  red onion: 0.5
  black olives: 25 g
  rocket: 40 g
  olive oil: 1 tbsp
  red wine vinegar: 2 tsp
  chilli flakes: 0.25 tsp
steps:
  - Shave the fennel and onion into a bowl of very cold water and leave for 5 minutes to crisp. Keep any fronds.
  - Pare the oranges and slice into rounds. Mix the juice from the board with the oil, vinegar and chilli.
  - Dry the fennel and onion and layer on plates with the rocket and oranges.
  - Split the sardines and lay them on top with the olives and fronds. Spoon over the dressing.
illustration: { layout: salad, blended: [] }
