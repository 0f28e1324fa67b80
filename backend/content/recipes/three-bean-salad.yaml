title: Three-bean salad
mealType: lunch
cuisine: American
prepMinutes: 18
servings: 2
ingredients:
  green beans: 200 g
  tinned kidney beans (drained): 180 g
  tinned chickpeas (drained): 180 g
  red onion: 0.5
  celery stick: 2
  fresh parsley: 15 g
  olive oil: 5 tsp
  cider vinegar: 3 tbsp
  maple syrup: 1 tsp
  Dijon mustard: 1 tsp
  black pepper: 0.25 tsp
steps:
  - Whisk the vinegar, maple syrup, mustard, oil and pepper in a large bowl. Add the very thinly sliced onion.
  - Cut the green beans into short lengths and boil for 4 minutes until tender but squeaky. Drain and add to the bowl while hot.
  - Stir in the rinsed kidney beans and chickpeas, the diced celery and chopped parsley.
  - Leave for at least 5 minutes, stirring now and then, before serving.
illustration: { layout: salad, blended: [] }
