title: Smoked mackerel and warm potato salad
mealType: lunch
cuisine: French
prepMinutes: 20
servings: 2
ingredients:
  new potatoes: 350 g
  smoked mackerel: 110 g
  carrot: 2
  red onion: 0.5
  head of chicory: 2
  fresh parsley: 10 g
  rapeseed oil: 4 tsp
  white wine vinegar: 2 tbsp
  bay leaf: 1
  black pepper: 0.25 tsp
steps:
  - Thickly slice the potatoes and simmer with the bay leaf for 10 minutes until tender, adding the carrots, cut into thin rounds, for the last 3.
  - Meanwhile, slice the onion into fine rings and steep in the vinegar.
  - Drain the vegetables, discard the bay and turn them gently with the onion, its vinegar, the oil and pepper.
  - Pile on to the chicory leaves. Skin the mackerel, flake it on top and scatter with chopped parsley.
illustration: { layout: salad, blended: [] }
