title: Lamb seco with white beans
mealType: dinner
cuisine: Peruvian
prepMinutes: 105
servings: 4
ingredients:
  lean lamb leg: 560 g
  tinned cannellini beans (drained): 480 g
  frozen peas: 150 g
  carrot: 2
  red onion: 2
  fresh coriander: 80 g
  spinach: 60 g
  garlic clove: 5
  red chilli: 2
  ground cumin: 2 tsp
  cider vinegar: 2 tbsp
  olive oil: 2 tbsp
  salt: 0.375 tsp
steps:
  - Blend the coriander and spinach with 300 ml water. Cut the lamb into large chunks, brown in half the oil over a high heat and lift out.
  - Finely chop the onions, garlic and chillies and fry in the remaining oil over a medium heat for 10 minutes. Set a quarter aside.
  - Add the cumin, vinegar, salt, lamb and green purée. Cover and simmer for 55 minutes, add the sliced carrots for 15, then the peas for 5, until the lamb is tender.
  - Warm the beans with the reserved onion and a splash of water, crushing a few, and serve alongside.
illustration: { layout: stew, blended: [fresh coriander, spinach] }
