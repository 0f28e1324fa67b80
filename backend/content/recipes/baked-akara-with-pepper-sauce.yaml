title: Baked akara with pepper sauce
mealType: breakfast
cuisine: Nigerian
prepMinutes: 40
servings: 2
ingredients:
  tinned black-eyed beans (drained): 260 g
  gram flour: 30 g
  red pepper: 1
  tomato: 2
  onion: 1
  Scotch bonnet chilli: 0.5
  rapeseed oil: 4 tsp
  ground ginger: 0.5 tsp
  salt: 0.125 tsp
steps:
  - Heat the oven to 210 °C (190 °C fan). Grease a mini muffin tin with half the oil.
  - Blend the rinsed beans, gram flour, ginger, half the onion and 4 tbsp water for 2 minutes, until fluffy. Spoon into the tin and bake for 22 minutes, until golden and firm.
  - Meanwhile, blend the pepper, tomatoes, deseeded chilli, salt and remaining onion. Fry in the rest of the oil over a medium heat for 15 minutes, until thick.
  - Serve for dipping.
illustration: { layout: meatballs, blended: [tinned black-eyed beans (drained), gram flour] }
