title: Baked egg and tuna brik
mealType: lunch
cuisine: Tunisian
prepMinutes: 35
servings: 2
ingredients:
  wholemeal tortilla: 2
  egg: 2
  tinned tuna in spring water (drained): 110 g
  potatoes: 140 g
  carrot: 2
  spring onion: 3
  fresh parsley: 20 g
  capers: 1 tsp
  harissa paste: 1 tsp
  lemon: 1
  ground cumin: 0.5 tsp
  olive oil: 1 tbsp
steps:
  - Heat the oven to 210 °C (190 °C fan). Dice the potatoes, boil for 10 minutes and crush with the tuna, harissa and the chopped spring onions, capers and parsley.
  - Brush the tortillas with half the oil and drape each in a small ovenproof bowl. Add the filling, make a hollow and crack in an egg.
  - Fold the edges over, pin with a cocktail stick and bake for 15–18 minutes until crisp and the white is set.
  - Grate the carrots, dress with the cumin, lemon juice and remaining oil and serve beside the unpinned parcels.
illustration: { layout: wrap, blended: [] }
