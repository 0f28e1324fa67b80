title: Dal dhokli
mealType: lunch
cuisine: Indian
prepMinutes: 50
servings: 2
ingredients:
  dried red lentils: 90 g
  wholemeal flour: 60 g
  green beans: 120 g
  tomato: 2
  unsalted peanuts: 20 g
  fresh ginger: 10 g
  mustard seeds: 1 tsp
  curry leaf: 8
  ground turmeric: 1 tsp
  cayenne pepper: 0.5 tsp
  tamarind paste: 2 tsp
  rapeseed oil: 1 tbsp
  salt: 0.375 tsp
steps:
  - Simmer the rinsed lentils in 800 ml water for 18 minutes and whisk smooth.
  - Meanwhile, knead the flour with a third of the oil, half each of the turmeric and cayenne, a pinch of the salt and 35 ml water. Roll thinly and cut into diamonds.
  - Pop the mustard seeds and curry leaves in the remaining oil. Add the peanuts, grated ginger and chopped tomatoes for 3 minutes, then tip into the dal with the tamarind and remaining spices and salt.
  - Drop in the diamonds and chopped beans and simmer for 14 minutes, stirring gently, until tender.
illustration: { layout: stew, blended: [dried red lentils] }
