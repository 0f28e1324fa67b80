title: Welsh rarebit with tomato salad
mealType: lunch
cuisine: British
prepMinutes: 15
servings: 2
ingredients:
  slice of wholemeal bread: 4
  reduced-fat Cheddar: 65 g
  egg: 1
  semi-skimmed milk: 20 ml
  Dijon mustard: 2 tsp
  cayenne pepper: 0.125 tsp
  tomato: 4
  shallot: 1
  watercress: 40 g
  rapeseed oil: 2 tsp
  cider vinegar: 2 tsp
steps:
  - Heat the grill to medium-high and lightly toast the bread on both sides.
  - Grate the cheese and beat with the egg, milk, mustard and cayenne. Spread right to the edges of the toast.
  - Grill for 4 minutes until puffed, set and freckled brown.
  - Meanwhile, slice the tomatoes and shallot thinly and dress with the oil and vinegar. Add the watercress and serve beside the hot rarebit.
illustration: { layout: toast, blended: [reduced-fat Cheddar, egg, semi-skimmed milk] }
