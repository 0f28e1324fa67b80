title: Baked Scotch eggs
mealType: snack
cuisine: British
prepMinutes: 50
servings: 4
ingredients:
  egg: 4
  lean pork mince: 260 g
  wholemeal breadcrumbs: 40 g
  spring onion: 2
  Dijon mustard: 2 tsp
  dried sage: 1 tsp
  ground nutmeg: 0.125 tsp
  rapeseed oil: 2 tsp
  black pepper: 0.25 tsp
  salt: 0.125 tsp
steps:
  - Heat the oven to 200 °C (180 °C fan). Boil the eggs for 7 minutes, cool in cold water, peel and dry.
  - Knead the pork with the finely chopped spring onions, sage, nutmeg, salt and pepper. Flatten a portion for each egg and mould it around, sealing any gaps.
  - Brush with the mustard. Rub the oil into the breadcrumbs and roll the eggs in them.
  - Bake for 25 minutes, turning once, until golden and the pork is cooked through.
illustration: { layout: meatballs, blended: [lean pork mince, wholemeal breadcrumbs] }
