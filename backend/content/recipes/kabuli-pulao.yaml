title: Kabuli pulao
mealType: dinner
cuisine: Afghan
prepMinutes: 110
servings: 4
ingredients:
  lean lamb leg: 500 g
  brown basmati rice: 170 g
  carrot: 6
  onion: 2
  raisins: 25 g
  flaked almonds: 30 g
  garlic clove: 4
  cumin seeds: 2 tsp
  ground cardamom: 1 tsp
  garam masala: 1 tbsp
  rapeseed oil: 1.5 tbsp
  salt: 0.625 tsp
steps:
  - Slice the onions and fry in two-thirds of the oil over a medium heat for 10 minutes until dark. Add the lamb in chunks and brown for 5 minutes.
  - Add the crushed garlic, cumin, garam masala, salt and 600 ml water. Cover and simmer for 40 minutes.
  - Meanwhile, cut the carrots into matchsticks and fry in the remaining oil for 5 minutes, adding the raisins, almonds and cardamom for the last minute.
  - Stir the rinsed rice into the lamb, adding water to just cover, and heap the carrots on top. Cover, cook on low for 30 minutes and rest for 10.
illustration: { layout: pilaf, blended: [] }
