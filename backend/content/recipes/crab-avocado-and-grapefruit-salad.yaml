title: Crab, avocado and grapefruit salad
mealType: lunch
cuisine: French
prepMinutes: 15
servings: 2
ingredients:
  white crab meat: 160 g
  avocado: 1
  grapefruit: 1
  head of chicory: 2
  rye crispbread: 4
  fresh chives: 5 g
  olive oil: 4 tsp
  Dijon mustard: 1 tsp
  cayenne pepper: 0.125 tsp
steps:
  - Cut the peel and pith from the grapefruit and cut out the segments over a bowl. Whisk the juice that collects with the mustard and oil.
  - Pick over the crab for shell, then mix with the snipped chives and a spoonful of the dressing.
  - Arrange the chicory leaves, sliced avocado and grapefruit on plates and spoon over the remaining dressing.
  - Heap the crab in the middle, dust with cayenne and serve with the crispbreads. If you take any medicines, check their leaflets first, as some must not be combined with grapefruit; an orange works too.
illustration: { layout: salad, blended: [] }
