title: Bibimbap
mealType: lunch
cuisine: Korean
prepMinutes: 35
servings: 2
ingredients:
  short-grain brown rice: 90 g
  egg: 2
  spinach: 180 g
  beansprouts: 140 g
  carrot: 2
  shiitake mushrooms: 140 g
  garlic clove: 1
  gochujang: 1 tbsp
  reduced-salt soy sauce: 2 tsp
  rice vinegar: 2 tsp
  toasted sesame oil: 2 tsp
  rapeseed oil: 2 tsp
  sesame seeds: 8 g
steps:
  - Boil the rice for 28 minutes until tender, then drain.
  - Meanwhile, blanch the beansprouts for 2 minutes and the spinach for 30 seconds. Squeeze dry and season each with sesame oil, grated garlic and sesame seeds.
  - Using the rapeseed oil and a medium-high heat, fry the shredded carrots for 2 minutes, then the sliced mushrooms with the soy sauce for 4, and finally the eggs until the whites set.
  - Arrange in heaps on the rice. Thin the gochujang with the vinegar, spoon over and mix at the table.
illustration: { layout: grain_bowl, blended: [gochujang] }
