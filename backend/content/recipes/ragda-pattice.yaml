title: Ragda pattice
mealType: lunch
cuisine: Indian
prepMinutes: 70
servings: 2
ingredients:
  potatoes: 250 g
  dried yellow split peas: 120 g
  red onion: 0.5
  tomato: 1
  fresh coriander: 25 g
  green chilli: 1
  lemon: 0.5
  tamarind paste: 2 tsp
  cornflour: 2 tsp
  ground turmeric: 0.5 tsp
  garam masala: 2 tsp
  rapeseed oil: 1 tbsp
  salt: 0.375 tsp
steps:
  - Boil the rinsed split peas with the turmeric in 750 ml water for 10 minutes, then simmer for 45 until soft and soupy. Add the garam masala and half the salt.
  - Meanwhile, boil the potatoes in chunks for 15 minutes. Steam dry, mash with the cornflour and remaining salt and shape into small cakes.
  - Fry in the oil over a medium heat for 4 minutes a side until crisp.
  - Blend the coriander, chilli and lemon juice with a splash of water. Serve the cakes on the peas with this chutney, the tamarind thinned with water, and the finely chopped onion and tomato.
illustration: { layout: patties, blended: [potatoes] }
