title: Sardine rillettes with celery
mealType: snack
cuisine: French
prepMinutes: 10
servings: 2
ingredients:
  tinned sardines (drained): 90 g
  quark: 60 g
  celery stick: 3
  shallot: 0.5
  lemon: 0.5
  Dijon mustard: 0.5 tsp
  fresh parsley: 5 g
  cayenne pepper: 0.125 tsp
steps:
  - Chop the shallot very finely and steep it in the lemon juice for 5 minutes.
  - Beat in the quark, mustard and cayenne. Add the sardines and chopped parsley and crush with a fork, leaving some flakes.
  - Pull any tough strings from the celery, cut it into short lengths and serve alongside for scooping.
illustration: { layout: dip, blended: [tinned sardines (drained), quark] }
