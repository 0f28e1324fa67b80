title: Butter bean ceviche with popcorn
mealType: lunch
cuisine: Ecuadorian
prepMinutes: 20
servings: 2
ingredients:
  tinned butter beans (drained): 320 g
  tomato: 3
  red onion: 0.5
  orange: 1
  avocado: 0.75
  popcorn kernels: 20 g
  fresh coriander: 15 g
  lime: 2
  rapeseed oil: 2 tsp
  salt: 0.125 tsp
steps:
  - Slice the onion very finely, rinse and leave in the lime juice and salt for 5 minutes.
  - Grate half the tomatoes to a pulp and dice the rest. Add to the onion with the peeled, chopped orange, rinsed beans and chopped coriander. Chill for 8 minutes.
  - Meanwhile, heat the kernels in the oil in a covered pan over a medium-high heat for 3 minutes, shaking, until the popping stops.
  - Ladle into bowls and top with diced avocado and the popcorn.
illustration: { layout: salad, blended: [] }
