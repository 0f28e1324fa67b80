title: Whole tandoori cauliflower
mealType: dinner
cuisine: Indian
prepMinutes: 60
servings: 2
ingredients:
  cauliflower: 650 g
  tinned chickpeas (drained): 240 g
  low-fat Greek yogurt: 180 g
  red onion: 1
  garlic clove: 3
  fresh ginger: 15 g
  garam masala: 2 tsp
  paprika: 1 tbsp
  ground turmeric: 0.5 tsp
  lemon: 1
  fresh mint: 10 g
  rapeseed oil: 1 tbsp
  salt: 0.125 tsp
steps:
  - Heat the oven to 220 °C (200 °C fan). Trim the cauliflower so it stands flat, boil whole for 5 minutes and drain well.
  - Grate the garlic and ginger into half the yogurt. Add the garam masala, paprika, turmeric, salt and half the lemon juice and spread over the cauliflower. Roast for 20 minutes.
  - Toss the chickpeas and thickly sliced onion in the oil, scatter around and roast for 20–25 minutes until a skewer slides through the core.
  - Chop the mint into the remaining yogurt and lemon juice. Carve the cauliflower into wedges and spoon it over.
illustration: { layout: traybake, blended: [] }
