title: Cod with parsley sauce and peas
mealType: dinner
cuisine: British
prepMinutes: 20
servings: 2
ingredients:
  cod fillet: 300 g
  new potatoes: 280 g
  frozen peas: 240 g
  semi-skimmed milk: 250 ml
  fresh parsley: 20 g
  butter: 10 g
  cornflour: 1 tbsp
  bay leaf: 1
  lemon: 0.5
  salt: 0.125 tsp
  black pepper: 0.25 tsp
steps:
  - Slice the potatoes thickly and boil for 10 minutes, add the peas for 3 minutes more, then drain.
  - Meanwhile, bring the milk, bay and salt to a bare simmer in a small frying pan. Add the cod, cover and poach for 6 minutes until it flakes. Lift on to warm plates.
  - Mix the cornflour with a little cold water, whisk into the milk with the butter and simmer for 2 minutes. Remove the bay and add the finely chopped parsley and pepper.
  - Pour over the fish and serve with the vegetables and lemon wedges.
illustration: { layout: plate, blended: [semi-skimmed milk] }
