title: Potato and chive smørrebrød
mealType: lunch
cuisine: Danish
prepMinutes: 20
servings: 2
ingredients:
  slice of rye bread: 3
  new potatoes: 220 g
  egg: 2
  radishes: 100 g
  skyr: 100 g
  light mayonnaise: 1 tbsp
  shallot: 2
  fresh chives: 10 g
  watercress: 30 g
  rapeseed oil: 2 tsp
  black pepper: 0.25 tsp
steps:
  - Cut the potatoes into 1 cm coins and boil with the whole eggs for 9 minutes. Cool under the tap, then peel and slice the eggs.
  - Meanwhile, fry the finely sliced shallots in the oil over a medium heat for 6 minutes until crisp.
  - Mix the skyr, mayonnaise, pepper and half the snipped chives. Halve the bread and spread thickly.
  - Overlap the potato, egg and sliced radishes on top. Finish with the shallots, watercress and remaining chives.
illustration: { layout: toast, blended: [skyr, light mayonnaise] }
