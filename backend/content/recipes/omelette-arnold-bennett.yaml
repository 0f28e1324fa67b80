title: Omelette Arnold Bennett
mealType: breakfast
cuisine: British
prepMinutes: 20
servings: 2
ingredients:
  egg: 4
  smoked haddock: 90 g
  semi-skimmed milk: 150 ml
  Parmesan: 10 g
  cornflour: 2 tsp
  rapeseed oil: 2 tsp
  fresh chives: 5 g
  watercress: 60 g
  black pepper: 0.25 tsp
steps:
  - Poach the haddock gently in the milk for 4 minutes, then lift out, skin and flake. Mix the cornflour with a little cold water, whisk into the milk and simmer for a minute.
  - Heat the grill. Beat the eggs with the pepper and cook in the oil in an ovenproof pan over a medium heat for 2 minutes, until almost set.
  - Top with the fish, sauce and grated Parmesan and grill for 2 minutes, until blistered.
  - Serve with the snipped chives and watercress.
illustration: { layout: omelette, blended: [egg, semi-skimmed milk, cornflour] }
