title: Barbecue mushroom and bean pittas
mealType: lunch
cuisine: American
prepMinutes: 20
servings: 2
ingredients:
  wholemeal pitta: 2
  oyster mushrooms: 250 g
  tinned pinto beans (drained): 160 g
  passata: 120 g
  red cabbage: 120 g
  smoked paprika: 2 tsp
  garlic granules: 0.5 tsp
  maple syrup: 1 tsp
  cider vinegar: 4 tsp
  Dijon mustard: 1 tsp
  rapeseed oil: 4 tsp
steps:
  - Pull the mushrooms into shreds. Fry in the oil over a high heat for 7 minutes until browned and chewy at the edges.
  - Add the paprika, garlic, passata, maple syrup, rinsed beans and half the vinegar. Simmer for 5 minutes until sticky.
  - Meanwhile, finely shred the cabbage and scrunch with the mustard and remaining vinegar.
  - Warm and split the pittas, then fill with the barbecue mushrooms and slaw.
illustration: { layout: sandwich, blended: [passata] }
