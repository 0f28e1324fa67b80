title: Grilled sea bass with pepper relish
mealType: dinner
cuisine: Ghanaian
prepMinutes: 35
servings: 2
ingredients:
  sea bass fillet: 320 g
  sweet potatoes: 320 g
  tomato: 3
  green pepper: 1
  red onion: 1
  Scotch bonnet chilli: 0.5
  fresh ginger: 20 g
  garlic clove: 2
  fennel seeds: 0.5 tsp
  lime: 1
  rapeseed oil: 1 tbsp
  salt: 0.25 tsp
steps:
  - Pound the ginger, garlic and fennel seeds with the oil and half the salt. Slash the sea bass skin, rub all over with the paste and chill for 15 minutes.
  - Meanwhile, cut the sweet potatoes into thick rounds and boil for 12 minutes until tender.
  - Crush the deseeded chilli with the remaining salt. Chop the tomatoes, pepper and onion and pound them in roughly, then add the lime juice.
  - Grill the fish skin-side up on high for 6 minutes until charred and flaking. Spoon over the relish and serve with the sweet potatoes.
illustration: { layout: plate, blended: [] }
