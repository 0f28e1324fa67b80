title: Gochujang cauliflower with edamame
mealType: dinner
cuisine: Korean
prepMinutes: 40
servings: 2
ingredients:
  cauliflower: 500 g
  frozen edamame beans: 200 g
  short-grain brown rice: 60 g
  gochujang: 1 tbsp
  reduced-salt soy sauce: 2 tsp
  rice vinegar: 1 tbsp
  garlic clove: 2
  cornflour: 1 tbsp
  rapeseed oil: 1 tbsp
  sesame seeds: 8 g
  spring onion: 2
steps:
  - Heat the oven to 220 °C (200 °C fan). Boil the rice for 30 minutes, adding the edamame for the last 4, and drain.
  - Meanwhile, cut the cauliflower into florets and toss with the cornflour, then the oil. Roast, well spaced, for 22 minutes until browned.
  - Grate the garlic into the gochujang, soy sauce, vinegar and a tablespoon of water. Toss with the cauliflower and roast for 5 minutes more until sticky.
  - Pile onto the rice and edamame and finish with the sesame seeds and sliced spring onions.
illustration: { layout: grain_bowl, blended: [] }
