title: Cauliflower tacos al pastor
mealType: dinner
cuisine: Mexican
prepMinutes: 40
servings: 2
ingredients:
  cauliflower: 450 g
  corn tortilla: 4
  tinned black beans (drained): 200 g
  pineapple: 100 g
  red onion: 0.5
  avocado: 0.5
  chipotle paste: 2 tsp
  paprika: 2 tsp
  dried oregano: 1 tsp
  garlic clove: 2
  cider vinegar: 1 tbsp
  fresh coriander: 10 g
  rapeseed oil: 1 tbsp
steps:
  - Heat the oven to 220 °C (200 °C fan). Crush the garlic and mix with the chipotle, paprika, oregano, vinegar and oil.
  - Cut the cauliflower into small florets and rub with the paste. Spread on a tray with the diced pineapple and roast for 25 minutes, turning once, until charred.
  - Warm the beans with a splash of water and mash. Finely chop the onion and coriander and slice the avocado.
  - Heat the tortillas in a dry pan, spread with beans and pile with the cauliflower, pineapple, avocado, onion and coriander.
illustration: { layout: tacos, blended: [] }
