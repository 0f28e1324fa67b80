title: Khao tom with prawns
mealType: breakfast
cuisine: Thai
prepMinutes: 40
servings: 2
ingredients:
  raw peeled prawns: 200 g
  brown basmati rice: 80 g
  Chinese leaf: 200 g
  celery stick: 2
  garlic clove: 4
  fresh ginger: 15 g
  lemongrass stalk: 1
  rapeseed oil: 1 tbsp
  fish sauce: 1.5 tsp
  fresh coriander: 10 g
steps:
  - Simmer the rinsed rice with the bruised lemongrass and shredded ginger in 1 litre water, covered, for 28 minutes.
  - Meanwhile, fry the chopped garlic gently in the oil for 3 minutes, until golden, and tip both into a cup.
  - Add the thinly sliced celery and Chinese leaf to the rice for 2 minutes, then the prawns and fish sauce for 3 more, until pink throughout.
  - Discard the lemongrass and serve topped with the garlic oil and coriander.
illustration: { layout: soup, blended: [] }
