title: Little summer puddings
mealType: snack
cuisine: British
prepMinutes: 260
servings: 4
ingredients:
  raspberries: 200 g
  blackberries: 100 g
  strawberries: 120 g
  slice of wholemeal bread: 3
  honey: 2 tsp
  0% Greek yogurt: 80 g
steps:
  - Quarter the strawberries. Warm all the berries with the honey and a good splash of water over a low heat for 3 minutes, until the juices run. Strain, keeping the juice.
  - Line small cups with cling film. Roll the bread very thin, dip it in the juice and press most of it around the insides.
  - Pack in the fruit, cover with the remaining bread and weight down. Chill for at least 4 hours.
  - Turn out and serve with the yogurt and any spare juice.
illustration: { layout: yogurt_bowl, blended: [slice of wholemeal bread, raspberries] }
