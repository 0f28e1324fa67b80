title: Carrot and cumin patties
mealType: lunch
cuisine: Everyday
prepMinutes: 35
servings: 2
ingredients:
  carrot: 4
  tinned cannellini beans (drained): 200 g
  gram flour: 45 g
  spring onion: 3
  fresh coriander: 15 g
  cumin seeds: 2 tsp
  tahini: 20 g
  lemon: 1
  mixed salad leaves: 70 g
  olive oil: 4 tsp
  salt: 0.125 tsp
steps:
  - Grate the carrots and cook with the cumin in a little of the oil over a medium heat for 6 minutes until soft and dry.
  - Mash the rinsed beans. Mix in the carrots, flour, salt and chopped spring onions and coriander. Shape into patties and chill for 10 minutes.
  - Fry in the remaining oil for 4–5 minutes a side until well browned and firm.
  - Whisk the tahini and lemon juice with 2 tbsp water and drizzle over the patties and leaves.
illustration: { layout: patties, blended: [carrot, tinned cannellini beans (drained), gram flour] }
