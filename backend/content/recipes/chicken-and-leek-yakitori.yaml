title: Chicken and leek yakitori
mealType: snack
cuisine: Japanese
prepMinutes: 20
servings: 4
ingredients:
  skinless boneless chicken thighs: 300 g
  leek: 2
  reduced-salt soy sauce: 4 tsp
  mirin: 2 tbsp
  fresh ginger: 8 g
  rapeseed oil: 1 tsp
  sesame seeds: 5 g
steps:
  - Heat the grill to high. Simmer the soy sauce, mirin and grated ginger for 2 minutes, until slightly syrupy.
  - Cut the chicken into 2.5 cm pieces and the leeks, slim ones if possible, into short lengths. Thread alternately onto metal skewers and brush with the oil.
  - Grill for 4 minutes a side. Brush with the glaze and grill for 3 minutes more, turning, until sticky and cooked through. Sprinkle with the sesame seeds.
illustration: { layout: skewers, blended: [] }
