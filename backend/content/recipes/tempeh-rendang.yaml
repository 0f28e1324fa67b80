title: Tempeh rendang
mealType: dinner
cuisine: Indonesian
prepMinutes: 50
servings: 2
ingredients:
  tempeh: 220 g
  green beans: 200 g
  light coconut milk: 100 ml
  shallot: 4
  red chilli: 3
  garlic clove: 3
  fresh ginger: 20 g
  lemongrass stalk: 1
  makrut lime leaf: 3
  ground coriander: 2 tsp
  ground cinnamon: 0.5 tsp
  tamarind paste: 2 tsp
  rapeseed oil: 1 tsp
  salt: 0.375 tsp
  brown basmati rice: 60 g
steps:
  - Chop the shallots, chillies, garlic, ginger and lemongrass heart and blend with the coriander and cinnamon. Fry in the oil over a medium heat for 5 minutes.
  - Cube the tempeh and add with the coconut milk, lime leaves, tamarind, salt and 250 ml water. Simmer uncovered for 20 minutes. Meanwhile, boil the rice for 25 minutes and drain.
  - Add the beans, cut into short lengths, and cook for 8 minutes.
  - Once the liquid has gone, keep stirring for 5 minutes until the paste fries to a dark brown. Remove the leaves and serve with the rice.
illustration: { layout: stew, blended: [light coconut milk, shallot] }
