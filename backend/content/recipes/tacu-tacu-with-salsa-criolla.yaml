title: Tacu tacu with salsa criolla
mealType: dinner
cuisine: Peruvian
prepMinutes: 20
servings: 2
ingredients:
  tinned pinto beans (drained): 320 g
  quinoa: 55 g
  red onion: 1
  tomato: 1
  red chilli: 1
  garlic clove: 2
  ground cumin: 1 tsp
  ground turmeric: 0.25 tsp
  lime: 1
  fresh coriander: 10 g
  olive oil: 4 tsp
  salt: 0.125 tsp
steps:
  - Rinse the quinoa, boil for 12 minutes and drain very well.
  - Meanwhile, finely slice the onion, tomato and chilli. Toss two-thirds of the onion with the tomato, chilli, chopped coriander, lime juice and salt.
  - Fry the remaining onion, crushed garlic, cumin and turmeric in half the oil for 3 minutes. Add the beans and mash over the heat until stiff.
  - Mix in the quinoa and press into oval cakes. Fry in the remaining oil over a high heat for 2–3 minutes a side until crusty, and top with the salsa.
illustration: { layout: patties, blended: [tinned pinto beans (drained), quinoa] }
