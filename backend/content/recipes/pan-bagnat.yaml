title: Pan bagnat
mealType: lunch
cuisine: French
prepMinutes: 20
servings: 2
ingredients:
  slice of wholemeal bread: 4
  tinned tuna in spring water (drained): 110 g
  egg: 2
  tomato: 2
  green pepper: 0.5
  radishes: 80 g
  black olives: 15 g
  fresh basil: 5 g
  garlic clove: 1
  olive oil: 4 tsp
  red wine vinegar: 2 tsp
steps:
  - Boil the eggs for 8 minutes, cool in cold water, then peel and slice.
  - Meanwhile, rub the bread with the halved garlic and sprinkle with the oil and vinegar. Thinly slice the tomatoes, pepper, radishes and olives.
  - Layer half the bread with the tomatoes, flaked tuna, egg, remaining vegetables, olives and basil, then close.
  - Wrap tightly and press under a heavy pan for 5 minutes, so that the juices soak in, before halving.
illustration: { layout: sandwich, blended: [] }
