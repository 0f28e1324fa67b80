title: Cinnamon apple crisps
mealType: snack
cuisine: American
prepMinutes: 145
servings: 3
ingredients:
  apple: 2
  pumpkin seeds: 24 g
  lemon: 0.5
  ground cinnamon: 1 tsp
steps:
  - Heat the oven to 110 °C (90 °C fan). Slice the apples across into 2 mm rounds, flicking out the pips, and brush with the lemon juice.
  - Lay on lined trays without overlapping, dust with the cinnamon and bake for 1 hour.
  - Turn the slices, scatter the pumpkin seeds between them and bake for 45–60 minutes more, until dry and wavy. Cool until they snap, then toss together.
illustration: { layout: nibbles, blended: [] }
