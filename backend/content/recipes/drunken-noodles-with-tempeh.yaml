title: Drunken noodles with tempeh
mealType: dinner
cuisine: Thai
prepMinutes: 20
servings: 2
ingredients:
  brown rice noodles: 80 g
  tempeh: 180 g
  broccoli: 200 g
  red pepper: 1
  garlic clove: 4
  red chilli: 2
  fresh basil: 25 g
  tamari: 1 tbsp
  soft brown sugar: 1 tsp
  lime: 0.5
  rapeseed oil: 1 tbsp
steps:
  - Boil the noodles for 3 minutes and rinse. Thinly slice the tempeh and pepper, cut the broccoli into small florets and pound the garlic with the chillies.
  - Fry the tempeh in the oil in a wok over a high heat for 4 minutes until golden.
  - Add the garlic paste, broccoli, pepper and a splash of water and stir-fry for 3 minutes.
  - Add the noodles, tamari and sugar and leave for 1 minute to scorch slightly before tossing. Fold in the basil and squeeze over the lime.
illustration: { layout: noodles, blended: [] }
