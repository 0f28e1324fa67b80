title: Sausages and mash with onion gravy
mealType: dinner
cuisine: British
prepMinutes: 45
servings: 4
ingredients:
  lean pork mince: 450 g
  potatoes: 450 g
  tinned butter beans (drained): 240 g
  onion: 3
  Savoy cabbage: 350 g
  wholemeal breadcrumbs: 40 g
  reduced-salt beef stock: 300 ml
  dried sage: 2 tsp
  ground nutmeg: 0.25 tsp
  cornflour: 1 tbsp
  rapeseed oil: 2 tbsp
  black pepper: 1 tsp
steps:
  - Slice the onions and cook in half the oil over a medium-low heat for 25 minutes until brown. Add the stock and the cornflour mixed with 100 ml water; simmer until glossy.
  - Meanwhile, knead the pork with the breadcrumbs, sage, nutmeg and pepper until sticky. Roll into sausages and fry in the remaining oil over a medium heat for 14 minutes, turning, until cooked through.
  - Boil the cubed potatoes for 15 minutes, adding the beans for the last 3, then drain and mash.
  - Steam the shredded cabbage for 4 minutes and serve everything under the gravy.
illustration: { layout: plate, blended: [potatoes, tinned butter beans (drained)] }
