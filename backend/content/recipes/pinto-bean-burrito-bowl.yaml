title: Pinto bean burrito bowl
mealType: lunch
cuisine: Mexican
prepMinutes: 30
servings: 2
ingredients:
  tinned pinto beans (drained): 260 g
  brown basmati rice: 70 g
  red pepper: 1
  avocado: 0.5
  tomato: 2
  romaine lettuce: 100 g
  fresh coriander: 15 g
  garlic clove: 2
  chipotle paste: 2 tsp
  ground cumin: 1 tsp
  lime: 1
  rapeseed oil: 2 tsp
steps:
  - Boil the rice for 25 minutes until tender. Drain and fork through half the lime juice and the chopped coriander.
  - Meanwhile, char the sliced pepper in the oil over a high heat for 5 minutes and lift out.
  - Lower the heat and add the crushed garlic, cumin, chipotle, rinsed beans and 100 ml water. Simmer for 5 minutes until saucy.
  - Dice the tomatoes and avocado and toss with the remaining juice. Arrange everything in bowls with the shredded lettuce.
illustration: { layout: grain_bowl, blended: [] }
