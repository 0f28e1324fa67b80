title: Panzanella with pinto beans
mealType: lunch
cuisine: Italian
prepMinutes: 20
servings: 2
ingredients:
  tomato: 4
  slice of wholemeal bread: 2
  tinned pinto beans (drained): 220 g
  cucumber: 0.5
  red onion: 0.5
  fresh basil: 15 g
  capers: 2 tsp
  olive oil: 2 tbsp
  red wine vinegar: 4 tsp
  black pepper: 0.25 tsp
steps:
  - Chop the tomatoes into a bowl with all their juice. Add the thinly sliced onion, capers, vinegar, oil and pepper and squeeze lightly with your hands.
  - Toast the bread until dry and golden, then tear it into the bowl.
  - Add the rinsed beans and the cucumber, cut into half moons. Leave for 10 minutes, turning once, until the bread is juicy but still chewy.
  - Tear in the basil and serve at room temperature.
illustration: { layout: salad, blended: [] }
