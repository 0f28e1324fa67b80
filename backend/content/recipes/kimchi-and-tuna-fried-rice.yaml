title: Kimchi and tuna fried rice
mealType: lunch
cuisine: Korean
prepMinutes: 35
servings: 2
ingredients:
  brown basmati rice: 90 g
  tinned tuna in spring water (drained): 110 g
  kimchi: 110 g
  Savoy cabbage: 200 g
  egg: 2
  spring onion: 4
  gochujang: 1 tsp
  rapeseed oil: 1 tbsp
  toasted sesame oil: 1 tsp
  nori sheet: 1
steps:
  - Boil the rice for 25 minutes. Drain and spread out to steam dry.
  - Stir-fry the shredded cabbage, sliced spring onions and chopped kimchi in most of the rapeseed oil over a high heat for 4 minutes.
  - Add the gochujang, tuna and rice and fry for 3 minutes until piping hot and catching underneath. Stir in the sesame oil.
  - Meanwhile, fry the eggs in the remaining oil until the whites are set. Slide on to the rice and snip over the nori.
illustration: { layout: pilaf, blended: [] }
