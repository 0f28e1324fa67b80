title: Velvet cod with asparagus and ginger
mealType: dinner
cuisine: Chinese
prepMinutes: 20
servings: 2
ingredients:
  cod fillet: 320 g
  asparagus: 300 g
  carrot: 1
  fresh ginger: 25 g
  spring onion: 3
  Shaoxing wine: 1 tbsp
  cornflour: 1 tbsp
  reduced-salt soy sauce: 4 tsp
  rapeseed oil: 1 tbsp
  wholewheat noodles: 85 g
steps:
  - Cut the cod into thick slices and coat with the wine and two-thirds of the cornflour. Slice the asparagus, carrot and spring onions on the diagonal and shred the ginger.
  - Boil the noodles for 5 minutes and lift out. Lower the heat and poach the cod in the same water for 2 minutes until opaque, then drain carefully.
  - Stir-fry the ginger and vegetables in the oil over a high heat for 3 minutes.
  - Add the soy sauce mixed with the remaining cornflour and 100 ml water. Fold in the fish for 1 minute and serve over the noodles.
illustration: { layout: stir_fry, blended: [] }
