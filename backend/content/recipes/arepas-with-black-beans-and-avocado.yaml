title: Arepas with black beans and avocado
mealType: breakfast
cuisine: Venezuelan
prepMinutes: 35
servings: 2
ingredients:
  masa harina: 75 g
  tinned black beans (drained): 180 g
  avocado: 0.75
  spring onion: 2
  garlic clove: 1
  ground flaxseed: 10 g
  rapeseed oil: 2 tsp
  ground cumin: 0.5 tsp
  lime: 0.5
  salt: 0.125 tsp
steps:
  - Mix the masa harina, flaxseed and salt with 130 ml warm water. Rest for 5 minutes, then pat into discs 1.5 cm thick.
  - Cook in half the oil in a covered pan over a medium-low heat for 8 minutes a side, until crusty and hollow-sounding.
  - Fry the chopped spring onions, garlic and cumin in the remaining oil for 2 minutes. Add the beans and a splash of water and simmer for 5 minutes.
  - Split the arepas and fill with the beans and avocado, crushed with the lime juice.
illustration: { layout: sandwich, blended: [masa harina] }
