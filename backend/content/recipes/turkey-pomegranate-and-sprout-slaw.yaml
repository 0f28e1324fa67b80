title: Turkey, pomegranate and sprout slaw
mealType: lunch
cuisine: British
prepMinutes: 18
servings: 2
ingredients:
  turkey breast: 240 g
  Brussels sprouts: 280 g
  pomegranate seeds: 80 g
  clementine: 2
  pecans: 25 g
  olive oil: 4 tsp
  cider vinegar: 1 tbsp
  wholegrain mustard: 2 tsp
  dried sage: 1 tsp
  salt: 0.125 tsp
steps:
  - Cut the turkey into strips and toss with the sage and a little of the oil. Fry over a medium-high heat for 6 minutes until golden and cooked through.
  - Trim and finely shred the sprouts. Add the vinegar, mustard, salt and remaining oil and scrunch for a minute until they soften.
  - Peel and slice the clementines and chop the pecans.
  - Toss everything together and scatter with the pomegranate seeds.
illustration: { layout: salad, blended: [] }
