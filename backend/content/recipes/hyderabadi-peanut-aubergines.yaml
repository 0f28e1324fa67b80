title: Hyderabadi peanut aubergines
mealType: dinner
cuisine: Indian
prepMinutes: 45
servings: 2
ingredients:
  aubergine: 2
  unsalted peanuts: 45 g
  sesame seeds: 15 g
  onion: 1
  garlic clove: 3
  fresh ginger: 15 g
  tamarind paste: 1 tbsp
  ground coriander: 2 tsp
  cayenne pepper: 0.5 tsp
  curry leaf: 10
  rapeseed oil: 1 tbsp
  salt: 0.25 tsp
  brown basmati rice: 60 g
steps:
  - Boil the rice for 25 minutes. Meanwhile, toast the peanuts and sesame seeds in a dry pan for 3 minutes until golden.
  - Blend them with the onion, garlic, ginger, coriander, cayenne and 100 ml water until smooth.
  - Cut the aubergines into thick fingers and brown in the oil over a medium-high heat for 8 minutes. Add the curry leaves and peanut paste and stir for 4 minutes.
  - Add the tamarind, salt and 250 ml water. Cover and simmer for 20 minutes, stirring occasionally, until silky. Serve with the drained rice.
illustration: { layout: stew, blended: [unsalted peanuts, sesame seeds, onion] }
