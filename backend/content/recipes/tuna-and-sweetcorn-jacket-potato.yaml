title: Tuna and sweetcorn jacket potato
mealType: lunch
cuisine: British
prepMinutes: 18
servings: 2
ingredients:
  potatoes: 400 g
  tinned tuna in spring water (drained): 200 g
  tinned sweetcorn (drained): 100 g
  red pepper: 1
  spring onion: 2
  low-fat Greek yogurt: 80 g
  light mayonnaise: 2 tbsp
  mixed salad leaves: 80 g
  olive oil: 2 tsp
  black pepper: 0.25 tsp
steps:
  - Scrub and prick the potatoes. Microwave on full power for 10 minutes, turning halfway, until a knife slides in easily. Heat the grill to high.
  - Rub the skins with the oil and grill for 2 minutes a side to crisp.
  - Meanwhile, dice the red pepper, slice the spring onions and mix with the tuna, sweetcorn, yogurt, mayonnaise and black pepper.
  - Split the potatoes, fluff the insides and heap in the filling. Serve with the leaves.
illustration: { layout: stuffed, blended: [low-fat Greek yogurt, light mayonnaise] }
