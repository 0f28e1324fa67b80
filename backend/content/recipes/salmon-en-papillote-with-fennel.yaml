title: Salmon en papillote with fennel
mealType: dinner
cuisine: French
prepMinutes: 25
servings: 2
ingredients:
  salmon fillet: 240 g
  fennel bulb: 1
  tinned cannellini beans (drained): 240 g
  cherry tomatoes: 120 g
  lemon: 0.5
  dry white wine: 40 ml
  fresh dill: 8 g
  olive oil: 1 tsp
  salt: 0.125 tsp
steps:
  - Heat the oven to 220 °C (200 °C fan) with a tray inside. Cut a large sheet of baking paper for each person.
  - Shave the fennel paper-thin and divide between the sheets with the beans and halved tomatoes. Top with the salmon, salt and thin slices of lemon.
  - Sprinkle with the wine and oil, fold the paper over and pleat the edges tightly.
  - Bake on the hot tray for 13 minutes until puffed and the fish flakes. Open carefully and scatter with the dill.
illustration: { layout: plate, blended: [] }
