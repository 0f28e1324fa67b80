title: Egg and dill crispbreads with prawns
mealType: breakfast
cuisine: Swedish
prepMinutes: 15
servings: 2
ingredients:
  rye crispbread: 6
  egg: 3
  cooked peeled prawns: 70 g
  low-fat Greek yogurt: 80 g
  Little Gem lettuce: 1
  fresh dill: 8 g
  lemon: 0.5
  black pepper: 0.25 tsp
steps:
  - Boil the eggs for 9 minutes, cool in cold water, then peel and slice them.
  - Pat the prawns dry and fold into the yogurt with the pepper, a little grated lemon zest and most of the dill, chopped.
  - Line the crispbreads with lettuce leaves to keep them crunchy, then overlap the egg on top.
  - Spoon on the prawns and finish with dill sprigs and a squeeze of lemon.
illustration: { layout: toast, blended: [low-fat Greek yogurt] }
