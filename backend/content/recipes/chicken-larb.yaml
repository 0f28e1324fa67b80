title: Chicken larb
mealType: lunch
cuisine: Thai
prepMinutes: 20
servings: 2
ingredients:
  Little Gem lettuce: 2
  chicken mince: 300 g
  green beans: 200 g
  shallot: 3
  brown basmati rice: 25 g
  fresh mint: 20 g
  fresh coriander: 15 g
  lime: 2
  fish sauce: 2 tsp
  chilli flakes: 1 tsp
  rapeseed oil: 2 tsp
steps:
  - Toast the raw rice in a dry pan over a medium heat for 5 minutes until deep gold, then grind to a sandy powder.
  - Cut the beans into thin rounds. Stir-fry with the chicken in the oil over a high heat for 7 minutes, adding a splash of water, until cooked through.
  - Off the heat, add the fish sauce, lime juice, chilli, finely sliced shallots and rice powder.
  - Toss in the herb leaves and spoon into the lettuce.
illustration: { layout: lettuce_cups, blended: [] }
