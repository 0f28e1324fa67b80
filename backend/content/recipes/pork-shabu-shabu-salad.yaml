title: Pork shabu-shabu salad
mealType: lunch
cuisine: Japanese
prepMinutes: 20
servings: 2
ingredients:
  lean pork loin steaks: 270 g
  romaine lettuce: 180 g
  okra: 140 g
  tomato: 2
  cucumber: 0.5
  tahini: 40 g
  reduced-salt soy sauce: 4 tsp
  rice vinegar: 1 tbsp
  mirin: 1 tbsp
  fresh ginger: 10 g
steps:
  - Whisk the tahini, soy sauce, vinegar and mirin with 2 tbsp water. Slice the pork as thinly as possible and beat it flatter still.
  - Boil the okra with the sliced ginger for 2 minutes. Lift out, cool and halve.
  - Lower the heat to a bare simmer. Swish in the pork a few slices at a time for 1–2 minutes until no pink remains, then drain and cool slightly.
  - Drape over the torn lettuce, okra, tomato wedges and sliced cucumber and pour on the dressing.
illustration: { layout: salad, blended: [tahini] }
