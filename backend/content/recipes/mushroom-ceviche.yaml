title: Mushroom ceviche
mealType: snack
cuisine: Peruvian
prepMinutes: 20
servings: 2
ingredients:
  chestnut mushrooms: 220 g
  avocado: 0.5
  frozen sweetcorn: 50 g
  red onion: 0.25
  lime: 2
  red chilli: 0.5
  fresh ginger: 4 g
  fresh coriander: 8 g
  salt: 0.125 tsp
steps:
  - Slice the mushrooms and boil with the sweetcorn for 2 minutes. Cool under cold water and pat dry.
  - Slice the onion paper-thin and finely chop the chilli. Mix with the lime juice, grated ginger and salt, add the mushrooms and corn and leave for 10 minutes.
  - Fold in the diced avocado and chopped coriander and serve with all the juices.
illustration: { layout: salad, blended: [] }
