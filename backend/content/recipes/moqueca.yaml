title: Moqueca
mealType: dinner
cuisine: Brazilian
prepMinutes: 40
servings: 2
ingredients:
  cod fillet: 320 g
  light coconut milk: 140 ml
  red pepper: 1
  green pepper: 1
  onion: 1
  tomato: 2
  garlic clove: 3
  lime: 1
  paprika: 2 tsp
  fresh coriander: 15 g
  olive oil: 2 tsp
  salt: 0.25 tsp
  brown basmati rice: 65 g
steps:
  - Cut the cod into large pieces, rub with the crushed garlic, lime juice and salt and chill for 15 minutes. Boil the rice for 25 minutes and drain.
  - Meanwhile, slice the onion, peppers and tomatoes into rings. Layer them in a casserole with the oil and paprika, cover and cook over a medium heat for 10 minutes.
  - Tuck in the fish with its marinade and pour over the coconut milk. Cover and simmer without stirring for 8 minutes until the fish flakes.
  - Scatter with chopped coriander and serve with the rice.
illustration: { layout: stew, blended: [light coconut milk] }
