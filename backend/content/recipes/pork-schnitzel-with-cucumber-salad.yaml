title: Pork schnitzel with cucumber salad
mealType: dinner
cuisine: German
prepMinutes: 20
servings: 2
ingredients:
  lean pork loin steaks: 240 g
  wholemeal breadcrumbs: 60 g
  egg: 1
  cucumber: 1
  radishes: 100 g
  frozen peas: 200 g
  low-fat natural yogurt: 80 g
  fresh dill: 10 g
  white wine vinegar: 2 tsp
  lemon: 0.5
  rapeseed oil: 4 tsp
  salt: 0.125 tsp
steps:
  - Slice the cucumber and radishes very thinly and toss with the yogurt, vinegar and chopped dill.
  - Bat the pork out to 5 mm between sheets of baking paper. Season with the salt, dip in the beaten egg and coat lightly in the breadcrumbs.
  - Fry in the oil in a large non-stick pan over a medium-high heat for 3 minutes a side until crisp and cooked through.
  - Boil the peas for 3 minutes and serve with the schnitzel, salad and lemon wedges.
illustration: { layout: plate, blended: [] }
