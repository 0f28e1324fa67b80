title: Fennel pinzimonio
mealType: snack
cuisine: Italian
prepMinutes: 12
servings: 2
ingredients:
  fennel bulb: 1
  carrot: 1
  radishes: 60 g
  olive oil: 4 tsp
  lemon: 0.5
  black pepper: 0.25 tsp
  salt: 0.125 tsp
steps:
  - Cut the fennel through the root into thin wedges, saving the fronds. Quarter the carrot lengthways and halve the radishes. Crisp them all in iced water for 5 minutes.
  - Beat the oil with the lemon juice, salt, pepper and chopped fronds and divide between little dishes.
  - Dry the vegetables well and dip as you eat, stirring up the seasoning each time.
illustration: { layout: snack_plate, blended: [] }
