title: Tuna, cannellini and red onion salad
mealType: lunch
cuisine: Italian
prepMinutes: 12
servings: 2
ingredients:
  tinned cannellini beans (drained): 300 g
  tinned tuna in spring water (drained): 160 g
  red onion: 0.5
  celery stick: 2
  rocket: 50 g
  fresh parsley: 15 g
  olive oil: 2 tbsp
  red wine vinegar: 4 tsp
  black pepper: 0.5 tsp
steps:
  - Slice the onion into paper-thin half moons and soak in cold water for 5 minutes to soften its bite. Drain and toss with the vinegar.
  - Rinse the beans and add them with the finely sliced celery, chopped parsley, pepper and most of the oil.
  - Fold in the tuna, keeping it in large flakes.
  - Spoon over the rocket and trickle with the last of the oil.
illustration: { layout: salad, blended: [] }
