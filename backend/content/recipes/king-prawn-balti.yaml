title: King prawn balti
mealType: dinner
cuisine: Indian
prepMinutes: 20
servings: 2
ingredients:
  raw peeled prawns: 280 g
  tinned chopped tomatoes: 250 g
  green pepper: 1
  onion: 1
  spinach: 100 g
  garlic clove: 3
  fresh ginger: 15 g
  curry powder: 1 tbsp
  nigella seeds: 0.5 tsp
  garam masala: 1 tsp
  rapeseed oil: 4 tsp
  salt: 0.125 tsp
  wholemeal chapati: 2
steps:
  - Chop the onion, cut the pepper into squares and grate the garlic and ginger.
  - Heat the oil in a wok over a high heat. Fry the nigella seeds, onion and pepper for 4 minutes, then the garlic, ginger and curry powder for 1 minute.
  - Add the tomatoes, salt and a splash of water and boil hard for 4 minutes until jammy.
  - Stir in the prawns and cook for 3 minutes until pink throughout. Wilt in the spinach, dust with the garam masala and scoop up with the warmed chapatis.
illustration: { layout: stew, blended: [tinned chopped tomatoes] }
