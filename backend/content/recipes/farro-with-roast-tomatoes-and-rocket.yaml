title: Farro with roast tomatoes and rocket
mealType: lunch
cuisine: Italian
prepMinutes: 35
servings: 2
ingredients:
  pearled spelt: 110 g
  cherry tomatoes: 350 g
  red onion: 1
  rocket: 60 g
  ricotta: 80 g
  garlic clove: 3
  olive oil: 4 tsp
  balsamic vinegar: 2 tsp
  dried oregano: 1 tsp
  salt: 0.25 tsp
steps:
  - Heat the oven to 200 °C (180 °C fan). Toss the tomatoes, onion wedges and unpeeled garlic with the oil, oregano and salt. Roast for 25 minutes until burst and sticky.
  - Meanwhile, simmer the spelt for 20–25 minutes until tender but chewy. Drain.
  - Squeeze the garlic from its skins and mash into the tray juices with the vinegar. Stir in the spelt.
  - Fold through the rocket and top with spoonfuls of ricotta.
illustration: { layout: grain_bowl, blended: [] }
