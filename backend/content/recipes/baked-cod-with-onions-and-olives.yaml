title: Baked cod with onions and olives
mealType: dinner
cuisine: Portuguese
prepMinutes: 55
servings: 4
ingredients:
  cod fillet: 560 g
  new potatoes: 650 g
  onion: 3
  red pepper: 2
  black olives: 60 g
  egg: 2
  garlic clove: 4
  bay leaf: 2
  white wine vinegar: 1 tbsp
  fresh parsley: 15 g
  olive oil: 3 tbsp
  salt: 0.25 tsp
steps:
  - Heat the oven to 200 °C (180 °C fan). Boil the thickly sliced potatoes and the eggs for 9 minutes, then drain and cool the eggs.
  - Cook the sliced onions, peppers and garlic with the bay in the oil over a medium heat for 15 minutes until soft and golden. Add the vinegar.
  - Sprinkle the cod with the salt, layer with the potatoes and onion mixture in a baking dish and bake for 18 minutes until the fish flakes.
  - Remove the bay and finish with the olives, chopped parsley and the peeled, sliced eggs.
illustration: { layout: traybake, blended: [] }
