title: Halloumi and bulgur bowl
mealType: lunch
cuisine: Cypriot
prepMinutes: 20
servings: 2
ingredients:
  bulgur wheat: 100 g
  halloumi: 70 g
  courgette: 1
  tomato: 2
  onion: 0.5
  low-fat natural yogurt: 60 g
  tomato purée: 1 tbsp
  dried mint: 1 tsp
  lemon: 0.5
  olive oil: 1 tbsp
steps:
  - Soften the chopped onion in half the oil over a medium heat for 3 minutes. Add the tomato purée, bulgur and 230 ml boiling water, cover and cook on low for 12 minutes.
  - Meanwhile, slice the courgette and fry in the remaining oil over a high heat for 5 minutes. Add the thinly sliced halloumi for 1 minute a side until golden.
  - Sprinkle with the mint and lemon juice.
  - Serve over the fluffed bulgur with the chopped tomatoes and yogurt.
illustration: { layout: grain_bowl, blended: [] }
