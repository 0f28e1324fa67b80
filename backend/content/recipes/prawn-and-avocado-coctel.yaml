title: Prawn and avocado cóctel
mealType: lunch
cuisine: Mexican
prepMinutes: 20
servings: 2
ingredients:
  raw peeled prawns: 260 g
  avocado: 1
  passata: 180 g
  cucumber: 0.5
  red onion: 0.5
  orange: 0.5
  jalapeño: 1
  fresh coriander: 15 g
  lime: 2
  hot pepper sauce: 1 tsp
  corn tortilla: 3
  salt: 0.125 tsp
steps:
  - Poach the prawns in simmering water for 2–3 minutes until opaque, then plunge into iced water. Drain and halve.
  - Stir the passata with the lime juice, hot sauce and salt. Add the prawns and the finely diced cucumber, onion, peeled orange and jalapeño. Chill for 5 minutes.
  - Toast the tortillas in a dry pan over a medium heat for 2 minutes a side and break into shards.
  - Fold in the cubed avocado and chopped coriander and serve cold with the shards.
illustration: { layout: salad, blended: [passata] }
