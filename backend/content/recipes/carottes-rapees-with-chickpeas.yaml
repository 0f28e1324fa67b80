title: Carottes râpées with chickpeas
mealType: lunch
cuisine: French
prepMinutes: 12
servings: 2
ingredients:
  carrot: 5
  tinned chickpeas (drained): 240 g
  fresh parsley: 20 g
  sunflower seeds: 20 g
  shallot: 1
  lemon: 1
  olive oil: 5 tsp
  Dijon mustard: 2 tsp
  black pepper: 0.25 tsp
steps:
  - Whisk the lemon juice, mustard, oil and pepper in a large bowl until thick, then add the finely chopped shallot.
  - Peel the carrots and grate them finely into the bowl. Add the rinsed chickpeas, toss and leave for 5 minutes to soften.
  - Toast the sunflower seeds in a dry pan over a medium heat for 2 minutes until golden.
  - Chop the parsley, stir it through the carrots and finish with the seeds.
illustration: { layout: salad, blended: [] }
