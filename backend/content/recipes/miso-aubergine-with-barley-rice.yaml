title: Miso aubergine with barley rice
mealType: dinner
cuisine: Japanese
prepMinutes: 45
servings: 2
ingredients:
  aubergine: 2
  frozen edamame beans: 160 g
  pearl barley: 40 g
  short-grain brown rice: 35 g
  miso paste: 4 tsp
  mirin: 2 tbsp
  fresh ginger: 10 g
  sesame seeds: 8 g
  spring onion: 2
  rapeseed oil: 1 tbsp
steps:
  - Heat the oven to 220 °C (200 °C fan). Boil the barley and rice together for 35 minutes, adding the edamame for the last 4, and drain.
  - Meanwhile, halve the aubergines lengthways, score the flesh deeply in diamonds and brush with the oil. Roast cut-side down for 25 minutes until soft.
  - Grate the ginger into the miso and mirin. Turn the aubergines, spread with the glaze and grill on high for 3 minutes until bubbling.
  - Scatter with the sesame seeds and sliced spring onions and serve with the barley rice.
illustration: { layout: plate, blended: [] }
