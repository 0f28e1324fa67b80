title: Roast pork and red cabbage on rye
mealType: lunch
cuisine: Danish
prepMinutes: 20
servings: 2
ingredients:
  slice of rye bread: 4
  pork fillet: 220 g
  red cabbage: 220 g
  apple: 0.5
  orange: 0.5
  cider vinegar: 2 tbsp
  Dijon mustard: 2 tsp
  ground allspice: 0.25 tsp
  rapeseed oil: 1 tbsp
  black pepper: 0.25 tsp
steps:
  - Finely shred the cabbage and grate the apple. Simmer, covered, with the vinegar, allspice and 60 ml water for 12 minutes, then boil dry.
  - Meanwhile, halve the pork lengthways and rub with the oil and pepper. Pan-roast over a medium-high heat for 10 minutes, turning, until cooked through. Rest for 3 minutes.
  - Spread the bread with mustard and overlap thin slices of pork on top.
  - Crown with the warm cabbage and peeled slices of orange.
illustration: { layout: toast, blended: [] }
