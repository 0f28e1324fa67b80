title: Beef tataki with daikon salad
mealType: lunch
cuisine: Japanese
prepMinutes: 20
servings: 2
ingredients:
  lean beef steak: 240 g
  mooli: 280 g
  frozen edamame beans: 160 g
  carrot: 1
  watercress: 40 g
  spring onion: 2
  garlic clove: 2
  reduced-salt soy sauce: 4 tsp
  lemon: 0.5
  mirin: 2 tsp
  rapeseed oil: 1 tbsp
steps:
  - Cut the mooli and carrot into fine shreds and crisp in cold water. Boil the edamame for 4 minutes and refresh.
  - Fry the sliced garlic in the oil over a medium heat for 1 minute until golden and lift out. Raise the heat to high and sear the steak for 1–2 minutes on every side. Rest for 5 minutes.
  - Mix the soy sauce, lemon juice and mirin.
  - Slice the beef very thinly over the drained vegetables and watercress. Add the sauce, garlic and sliced spring onions.
illustration: { layout: plate, blended: [] }
