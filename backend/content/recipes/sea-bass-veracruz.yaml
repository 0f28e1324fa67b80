title: Sea bass Veracruz
mealType: dinner
cuisine: Mexican
prepMinutes: 35
servings: 2
ingredients:
  sea bass fillet: 300 g
  tomato: 4
  onion: 1
  green pepper: 1
  green olives: 25 g
  capers: 1 tbsp
  jalapeño: 1
  garlic clove: 3
  dried oregano: 1 tsp
  lime: 1
  olive oil: 1 tbsp
  new potatoes: 320 g
steps:
  - Halve the potatoes and boil for 18 minutes until tender. Sprinkle the sea bass with the lime juice and chill.
  - Meanwhile, slice the onion, pepper, garlic and jalapeño and soften in the oil in a wide pan over a medium heat for 7 minutes.
  - Chop the tomatoes and add with the sliced olives, capers and oregano. Simmer for 10 minutes until saucy.
  - Lay the fish on top, spoon over some sauce, cover and cook gently for 6 minutes until it flakes. Serve with the drained potatoes.
illustration: { layout: plate, blended: [] }
