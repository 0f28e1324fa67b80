title: Bean-stuffed pointed peppers
mealType: lunch
cuisine: Bulgarian
prepMinutes: 60
servings: 2
ingredients:
  red pepper: 3
  tinned cannellini beans (drained): 320 g
  onion: 1
  carrot: 1
  tinned chopped tomatoes: 200 g
  low-fat natural yogurt: 120 g
  paprika: 2 tsp
  dried mint: 2 tsp
  rapeseed oil: 4 tsp
  salt: 0.125 tsp
steps:
  - Heat the oven to 190 °C (170 °C fan). Fry the chopped onion and grated carrot in most of the oil over a medium heat for 8 minutes.
  - Add the paprika, mint, salt, beans and half the tomatoes and crush lightly.
  - Choose long peppers, slit them down one side, deseed and fill. Lay in a dish with the remaining tomatoes and a splash of water and brush with the rest of the oil.
  - Bake for 40 minutes until collapsed and blistered. Serve with the cold yogurt.
illustration: { layout: stuffed, blended: [] }
