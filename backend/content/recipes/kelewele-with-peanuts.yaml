title: Kelewele with peanuts
mealType: snack
cuisine: Ghanaian
prepMinutes: 35
servings: 4
ingredients:
  plantain: 1
  unsalted peanuts: 50 g
  fresh ginger: 15 g
  shallot: 1
  rapeseed oil: 2 tsp
  cayenne pepper: 0.25 tsp
  ground cloves: 0.125 tsp
  salt: 0.125 tsp
steps:
  - Heat the oven to 220 °C (200 °C fan). Finely grate the ginger and shallot and mix with the oil, cayenne, cloves and salt.
  - Peel the plantain, which should be yellow with black patches, and cut into 1.5 cm dice. Coat in the paste and leave for 10 minutes.
  - Roast on a lined tray for 15 minutes, turning once, until dark at the edges. Add the peanuts for the last 3 minutes.
illustration: { layout: nibbles, blended: [] }
