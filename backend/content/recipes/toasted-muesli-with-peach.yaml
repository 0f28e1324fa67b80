title: Toasted muesli with peach
mealType: breakfast
cuisine: Everyday
prepMinutes: 15
servings: 2
ingredients:
  porridge oats: 60 g
  peach: 1.5
  kefir: 260 ml
  Brazil nuts: 15 g
  sunflower seeds: 15 g
  desiccated coconut: 6 g
  ground nutmeg: 0.125 tsp
steps:
  - Slice the Brazil nuts and toast with the oats and sunflower seeds in a wide, dry pan over a medium heat for 5 minutes, stirring often.
  - Add the coconut and nutmeg for the last 30 seconds, then spread on a plate to cool for 5 minutes.
  - Stone the peaches and cut into thin wedges.
  - Pour the kefir into bowls and top with the muesli and fruit.
illustration: { layout: yogurt_bowl, blended: [kefir] }
