title: Keralan mussel moilee
mealType: dinner
cuisine: Indian
prepMinutes: 20
servings: 2
ingredients:
  mussels in the shell: 900 g
  light coconut milk: 130 ml
  green beans: 150 g
  onion: 1
  cherry tomatoes: 150 g
  fresh ginger: 20 g
  green chilli: 2
  curry leaf: 12
  mustard seeds: 1 tsp
  ground turmeric: 0.5 tsp
  lime: 1
  rapeseed oil: 2 tsp
  wholemeal chapati: 2
steps:
  - Scrub and debeard the mussels, discarding any that are cracked or stay open when tapped. Finely slice the onion, ginger, chillies and beans.
  - Pop the mustard seeds and curry leaves in the oil in a large pan over a medium heat. Add the sliced vegetables and fry for 4 minutes.
  - Stir in the turmeric, halved tomatoes, coconut milk and 100 ml water. Bring to the boil, add the mussels and cover for 4 minutes until open, discarding any that stay shut.
  - Squeeze in the lime and serve with the warmed chapatis.
illustration: { layout: stew, blended: [light coconut milk] }
