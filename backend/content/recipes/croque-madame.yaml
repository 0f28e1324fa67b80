title: Croque madame
mealType: breakfast
cuisine: French
prepMinutes: 20
servings: 2
ingredients:
  slice of wholemeal bread: 3
  egg: 2
  lean ham: 40 g
  Gruyère: 30 g
  quark: 60 g
  mixed salad leaves: 60 g
  Dijon mustard: 0.5 tsp
  rapeseed oil: 1 tsp
  ground nutmeg: 0.125 tsp
steps:
  - Heat the grill to medium-high. Toast the bread lightly and cut each slice in half.
  - Mix the quark, mustard, nutmeg and grated Gruyère and spread over the toast.
  - Stack into one sandwich per person with the ham between the layers and the cheese side uppermost. Grill for 4 minutes, until browned and bubbling.
  - Fry the eggs in the oil over a medium heat for 3 minutes, set on top and serve with the leaves.
illustration: { layout: toast, blended: [quark, Gruyère] }
