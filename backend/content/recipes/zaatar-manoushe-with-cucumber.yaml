title: Za'atar manoushe with cucumber
mealType: breakfast
cuisine: Lebanese
prepMinutes: 85
servings: 2
ingredients:
  wholemeal flour: 110 g
  za'atar: 2 tbsp
  olive oil: 4 tsp
  cucumber: 0.5
  tomato: 1
  0% Greek yogurt: 120 g
  fresh mint: 5 g
  dried yeast: 0.75 tsp
  salt: 0.25 tsp
steps:
  - Knead the flour, yeast and salt with 80 ml warm water for 5 minutes. Cover and leave for 1 hour, until doubled.
  - Heat the oven to 240 °C (220 °C fan) with a baking sheet inside. Press the dough into thin rounds on baking paper and dimple with your fingertips.
  - Spread with the za'atar mixed into the oil and bake on the hot sheet for 7 minutes.
  - Top with the yogurt, sliced cucumber and tomato and mint leaves, and fold to eat.
illustration: { layout: flatbread, blended: [wholemeal flour] }
