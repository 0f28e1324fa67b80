title: Salade niçoise
mealType: lunch
cuisine: French
prepMinutes: 20
servings: 2
ingredients:
  tinned tuna in spring water (drained): 150 g
  egg: 2
  new potatoes: 250 g
  green beans: 180 g
  tomato: 2
  Little Gem lettuce: 1
  black olives: 25 g
  anchovy fillet: 2
  olive oil: 2 tbsp
  red wine vinegar: 1 tbsp
  Dijon mustard: 1 tsp
steps:
  - Halve the potatoes and boil for 12 minutes until tender, adding the trimmed beans for the last 4. Drain well.
  - Meanwhile, boil the eggs for 7 minutes, cool under the tap, then peel and quarter.
  - Mash the anchovies with the mustard and whisk in the vinegar and oil. Toss half with the warm vegetables.
  - Arrange on the lettuce leaves with tomato wedges, chunks of tuna, the eggs and olives. Spoon over the remaining dressing.
illustration: { layout: salad, blended: [] }
