title: Pecan-crusted sea bass
mealType: dinner
cuisine: American
prepMinutes: 25
servings: 2
ingredients:
  sea bass fillet: 260 g
  pecans: 40 g
  sweet potatoes: 260 g
  green beans: 240 g
  Dijon mustard: 2 tsp
  lemon: 0.5
  cayenne pepper: 0.125 tsp
  rapeseed oil: 1 tsp
  salt: 0.125 tsp
steps:
  - Heat the oven to 220 °C (200 °C fan). Peel and dice the sweet potatoes and boil for 10 minutes, steaming the beans above them for the last 6.
  - Chop the pecans finely and mix with the lemon zest and cayenne.
  - Lay the fish skin down on a tray brushed with the oil, spread with the mustard and press on the nuts. Bake for 7 minutes until toasted and flaking.
  - Drain the sweet potatoes, crush with the salt and serve with the fish, beans and a squeeze of lemon.
illustration: { layout: plate, blended: [] }
