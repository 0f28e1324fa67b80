title: Chicken and sage sausage rolls
mealType: snack
cuisine: British
prepMinutes: 40
servings: 6
ingredients:
  chicken mince: 300 g
  wholemeal tortilla: 3
  apple: 0.5
  shallot: 1
  egg: 1
  dried sage: 1.5 tsp
  fennel seeds: 0.5 tsp
  black pepper: 0.5 tsp
  salt: 0.125 tsp
steps:
  - Heat the oven to 200 °C (180 °C fan). Grate the apple and shallot, squeeze dry and mix with the chicken, sage, pepper and salt.
  - Beat the egg and brush some over the tortillas. Shape a log of filling along one side of each and roll up tightly.
  - Cut into short lengths and set seam down on a lined tray. Brush with more egg and sprinkle with the fennel seeds.
  - Bake for 22 minutes, until crisp and cooked through.
illustration: { layout: wrap, blended: [chicken mince] }
