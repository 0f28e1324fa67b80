title: Greek salad with wholemeal pitta
mealType: lunch
cuisine: Greek
prepMinutes: 10
servings: 2
ingredients:
  tomato: 4
  cucumber: 0.7
  green pepper: 1
  red onion: 0.5
  feta: 50 g
  black olives: 20 g
  wholemeal pitta: 2
  olive oil: 4 tsp
  red wine vinegar: 2 tsp
  dried oregano: 1 tsp
steps:
  - Cut the tomatoes into rough wedges and the cucumber into thick half moons. Slice the pepper and onion into thin rings.
  - Toss with the vinegar, olives and half the oil, and divide between shallow bowls.
  - Lay the feta on top in slabs and sprinkle with the oregano and remaining oil.
  - Toast the pittas for 1–2 minutes and cut into triangles for mopping up the juices.
illustration: { layout: salad, blended: [] }
