title: Chicory and ham gratin
mealType: dinner
cuisine: French
prepMinutes: 50
servings: 2
ingredients:
  head of chicory: 4
  lean ham: 80 g
  new potatoes: 260 g
  semi-skimmed milk: 250 ml
  Gruyère: 30 g
  wholemeal flour: 20 g
  olive oil: 1 tbsp
  ground nutmeg: 0.25 tsp
  black pepper: 0.25 tsp
steps:
  - Heat the oven to 200 °C (180 °C fan). Trim the chicory and steam with the sliced potatoes for 15 minutes until tender. Gently squeeze the chicory dry.
  - Cook the oil and flour over a medium heat for 1 minute, then whisk in the milk and simmer for 4 minutes. Add the nutmeg and pepper.
  - Lay the potatoes in a baking dish. Wrap each head of chicory in thinly sliced ham and arrange on top.
  - Cover with the sauce and grated Gruyère and bake for 20 minutes until browned.
illustration: { layout: gratin, blended: [semi-skimmed milk, Gruyère] }
