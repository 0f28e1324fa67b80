title: Black-eyed bean, tuna and egg salad
mealType: lunch
cuisine: Portuguese
prepMinutes: 15
servings: 2
ingredients:
  tinned black-eyed beans (drained): 280 g
  tinned tuna in spring water (drained): 120 g
  egg: 2
  onion: 0.5
  tomato: 2
  fresh parsley: 20 g
  garlic clove: 0.5
  olive oil: 5 tsp
  white wine vinegar: 4 tsp
  black pepper: 0.25 tsp
steps:
  - Boil the eggs for 9 minutes, then cool in cold water and peel.
  - Meanwhile, chop the onion and garlic very finely and leave in the vinegar for 5 minutes.
  - Stir in the rinsed beans, oil, pepper and chopped parsley, then the flaked tuna.
  - Spoon into a shallow dish, edge with slices of tomato and top with the quartered eggs.
illustration: { layout: salad, blended: [] }
