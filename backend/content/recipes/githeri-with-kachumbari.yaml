title: Githeri with kachumbari
mealType: lunch
cuisine: Kenyan
prepMinutes: 20
servings: 2
ingredients:
  tinned kidney beans (drained): 300 g
  frozen sweetcorn: 180 g
  tomato: 3
  red onion: 1
  avocado: 0.5
  garlic clove: 2
  green chilli: 1
  fresh coriander: 10 g
  curry powder: 2 tsp
  lime: 0.5
  rapeseed oil: 2 tsp
  salt: 0.125 tsp
steps:
  - Chop half the onion and fry in the oil over a medium heat for 3 minutes. Add the crushed garlic, curry powder and half the tomatoes, chopped, and cook for 3 minutes.
  - Add the rinsed beans, sweetcorn, salt and 150 ml water. Simmer for 8 minutes until thickened.
  - Meanwhile, thinly slice the remaining onion and tomatoes with the chilli and toss with the lime juice and coriander.
  - Serve the githeri with this kachumbari and the sliced avocado.
illustration: { layout: stew, blended: [] }
