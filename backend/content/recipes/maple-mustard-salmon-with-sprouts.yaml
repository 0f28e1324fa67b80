title: Maple mustard salmon with sprouts
mealType: dinner
cuisine: Canadian
prepMinutes: 20
servings: 2
ingredients:
  salmon fillet: 240 g
  Brussels sprouts: 320 g
  tinned butter beans (drained): 160 g
  wholegrain mustard: 1 tbsp
  maple syrup: 2 tsp
  cider vinegar: 2 tsp
  rapeseed oil: 2 tsp
  black pepper: 0.25 tsp
steps:
  - Heat the grill to medium-high. Mix the mustard, syrup and pepper and spread over the salmon on a lined tray.
  - Grill for 8–10 minutes until the glaze is browned and the fish flakes.
  - Meanwhile, quarter the sprouts and fry in the oil over a medium-high heat for 5 minutes until charred. Add the beans and 4 tbsp water, cover and cook for 3 minutes until tender.
  - Toss with the vinegar and serve under the salmon.
illustration: { layout: plate, blended: [] }
