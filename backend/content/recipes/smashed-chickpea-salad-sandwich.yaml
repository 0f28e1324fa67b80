title: Smashed chickpea salad sandwich
mealType: lunch
cuisine: American
prepMinutes: 10
servings: 2
ingredients:
  slice of wholemeal bread: 4
  tinned chickpeas (drained): 200 g
  celery stick: 1
  spring onion: 2
  tahini: 25 g
  lemon: 0.5
  Dijon mustard: 1 tsp
  fresh dill: 5 g
  tomato: 1
  Little Gem lettuce: 0.5
  black pepper: 0.25 tsp
steps:
  - Whisk the tahini, lemon juice, mustard and pepper with 2 tbsp water until smooth and pale.
  - Add the rinsed chickpeas and crush with a potato masher until the mixture holds together but still has some texture.
  - Finely chop the celery, spring onions and dill and stir them in.
  - Lay the lettuce and sliced tomato on half the bread, pile on the chickpeas, close and cut in half.
illustration: { layout: sandwich, blended: [tinned chickpeas (drained), tahini] }
