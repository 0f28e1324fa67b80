title: Swabian lentils with spätzle
mealType: dinner
cuisine: German
prepMinutes: 55
servings: 4
ingredients:
  dried green lentils: 200 g
  wholemeal flour: 140 g
  egg: 2
  carrot: 2
  celeriac: 150 g
  onion: 1
  reduced-salt vegetable stock: 400 ml
  red wine vinegar: 2 tbsp
  bay leaf: 2
  ground nutmeg: 0.25 tsp
  fresh chives: 10 g
  rapeseed oil: 2 tbsp
  salt: 0.25 tsp
steps:
  - Dice the onion, carrots and celeriac finely and brown lightly in the oil over a medium heat for 8 minutes. Add the rinsed lentils, bay, stock and 400 ml water and simmer for 35 minutes until tender.
  - Meanwhile, beat the flour, eggs, nutmeg, salt and about 90 ml water to a thick, stretchy batter. Rest for 15 minutes.
  - Push it through a large-holed colander into simmering water. Cook for 2 minutes until the spätzle float, then drain.
  - Remove the bay, sharpen the lentils with the vinegar, ladle over the spätzle and top with snipped chives.
illustration: { layout: stew, blended: [] }
