title: Lancashire hotpot
mealType: dinner
cuisine: British
prepMinutes: 130
servings: 4
ingredients:
  lean lamb leg: 550 g
  potatoes: 600 g
  onion: 2
  carrot: 4
  red cabbage: 400 g
  reduced-salt beef stock: 400 ml
  wholemeal flour: 20 g
  Worcestershire sauce: 1 tbsp
  dried thyme: 1 tsp
  red wine vinegar: 2 tbsp
  rapeseed oil: 2 tbsp
  black pepper: 0.5 tsp
steps:
  - Heat the oven to 170 °C (150 °C fan). Cube the lamb, toss with the flour and pepper and brown in half the oil in a casserole over a high heat.
  - Add the sliced onions and carrots, cook for 5 minutes, then stir in the stock, thyme and Worcestershire sauce.
  - Slice the potatoes thinly, overlap on top and brush with the remaining oil. Cover and bake for 80 minutes.
  - Uncover and bake at 220 °C (200 °C fan) for 25 minutes until crisp. Meanwhile, shred the cabbage finely and scrunch with the vinegar to serve alongside.
illustration: { layout: gratin, blended: [] }
