title: Apricot and almond trail mix
mealType: snack
cuisine: American
prepMinutes: 15
servings: 6
ingredients:
  almonds: 90 g
  dried apricots: 70 g
  pumpkin seeds: 40 g
  sunflower seeds: 30 g
  ground cinnamon: 0.5 tsp
steps:
  - Toast the almonds in a dry frying pan over a medium heat for 4 minutes, shaking often. Add both kinds of seeds and toast for 2 minutes more, until they crackle.
  - Tip onto a plate, toss with the cinnamon and leave to cool.
  - Snip the apricots into slivers and mix them in. The mix keeps for a fortnight in an airtight jar.
illustration: { layout: nibbles, blended: [] }
