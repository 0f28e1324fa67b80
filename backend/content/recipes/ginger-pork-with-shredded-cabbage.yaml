title: Ginger pork with shredded cabbage
mealType: dinner
cuisine: Japanese
prepMinutes: 20
servings: 2
ingredients:
  lean pork loin steaks: 280 g
  white cabbage: 250 g
  onion: 1
  tomato: 1
  fresh ginger: 30 g
  reduced-salt soy sauce: 4 tsp
  mirin: 2 tbsp
  rapeseed oil: 1 tbsp
  bulgur wheat: 70 g
steps:
  - Boil the bulgur for 10 minutes and drain. Meanwhile, shred the cabbage hair-thin and leave to crisp in cold water.
  - Grate the ginger into the soy sauce and mirin. Slice the onion and cut the pork into very thin, wide slices.
  - Fry the pork in the oil over a high heat for 1–2 minutes a side until cooked through. Lift out, soften the onion for 3 minutes, then return the pork with the sauce and toss until glazed.
  - Serve against a mound of drained cabbage, with tomato wedges and the bulgur.
illustration: { layout: plate, blended: [] }
