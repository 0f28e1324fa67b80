title: Roasted apricots with thyme
mealType: snack
cuisine: French
prepMinutes: 25
servings: 2
ingredients:
  apricot: 6
  olive oil: 2 tsp
  maple syrup: 1 tsp
  fresh thyme: 2 g
  lemon: 0.25
  vanilla extract: 0.5 tsp
steps:
  - Heat the oven to 200 °C (180 °C fan). Halve and stone the apricots and fit them, cut side up, in a small baking dish.
  - Whisk the oil, syrup, vanilla and lemon juice with a spoonful of water. Pour over and tuck in the thyme sprigs.
  - Roast for 15–18 minutes, basting once, until soft and catching at the edges. Serve warm with their juices.
illustration: { layout: snack_plate, blended: [] }
