title: Grilled vegetable panini
mealType: lunch
cuisine: Italian
prepMinutes: 20
servings: 2
ingredients:
  slice of wholemeal bread: 4
  courgette: 1
  aubergine: 0.5
  jarred roasted red peppers (drained): 80 g
  reduced-fat mozzarella: 65 g
  fresh basil: 10 g
  garlic clove: 1
  olive oil: 4 tsp
  balsamic vinegar: 2 tsp
steps:
  - Heat a griddle pan over a high heat. Cut the courgette and aubergine into 5 mm slices, brush with most of the oil and griddle for 3 minutes a side until soft and striped.
  - Toss with the vinegar and grated garlic.
  - Layer between the bread with the peppers, basil and sliced mozzarella. Brush the outsides with the remaining oil.
  - Griddle over a medium heat, weighted with a saucepan, for 2 minutes a side until the cheese runs.
illustration: { layout: sandwich, blended: [] }
