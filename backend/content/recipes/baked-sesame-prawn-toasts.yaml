title: Baked sesame prawn toasts
mealType: snack
cuisine: Chinese
prepMinutes: 25
servings: 4
ingredients:
  slice of wholemeal bread: 3
  raw peeled prawns: 160 g
  sesame seeds: 20 g
  spring onion: 2
  fresh ginger: 10 g
  cornflour: 2 tsp
  reduced-salt soy sauce: 2 tsp
  toasted sesame oil: 2 tsp
steps:
  - Heat the oven to 210 °C (190 °C fan). Pat the prawns dry and pulse to a sticky paste with the grated ginger, cornflour, soy sauce and the whites of the spring onions.
  - Brush the bread with the oil and lay it oiled side down on a baking tray. Spread the paste right to the edges and press on the sesame seeds.
  - Bake for 10–12 minutes, until the topping is firm and opaque and the bread is crisp.
  - Cut into triangles and scatter with the sliced spring onion greens.
illustration: { layout: toast, blended: [] }
