title: Courgette gratin with brown rice
mealType: lunch
cuisine: French
prepMinutes: 70
servings: 4
ingredients:
  courgette: 5
  brown basmati rice: 140 g
  frozen peas: 250 g
  onion: 2
  egg: 3
  semi-skimmed milk: 200 ml
  reduced-fat Cheddar: 80 g
  garlic clove: 3
  fresh thyme: 5 g
  olive oil: 2 tbsp
  salt: 0.375 tsp
steps:
  - Boil the rice for 22 minutes and drain. Heat the oven to 190 °C (170 °C fan).
  - Meanwhile, soften the chopped onions in the oil over a medium heat. Add the coarsely grated courgettes, crushed garlic, thyme leaves and salt and cook on high for 10 minutes until nearly dry.
  - Beat the eggs with the milk and fold in the courgettes, rice, peas and half the grated cheese.
  - Spread in a shallow dish, top with the remaining cheese and bake for 30 minutes until set and browned.
illustration: { layout: gratin, blended: [egg, semi-skimmed milk] }
