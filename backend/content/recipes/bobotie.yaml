title: Bobotie
mealType: dinner
cuisine: South African
prepMinutes: 65
servings: 4
ingredients:
  lean beef mince: 400 g
  tinned green lentils (drained): 300 g
  onion: 2
  carrot: 2
  dried apricots: 50 g
  garlic clove: 3
  curry powder: 2 tbsp
  cider vinegar: 1 tbsp
  egg: 2
  semi-skimmed milk: 220 ml
  ground turmeric: 0.25 tsp
  bay leaf: 4
  rapeseed oil: 2 tsp
  salt: 0.375 tsp
  green beans: 400 g
steps:
  - Heat the oven to 180 °C (160 °C fan). Chop the onions and garlic, grate the carrots and soften in the oil over a medium heat for 8 minutes.
  - Raise the heat and brown the mince for 5 minutes. Add the curry powder, lentils, chopped apricots, vinegar, salt and 150 ml water and simmer for 8 minutes.
  - Press into a baking dish. Beat the eggs with the milk and turmeric, pour over and float the bay leaves on top.
  - Bake for 30 minutes until set and golden. Boil the beans for 5 minutes and serve alongside, discarding the bay.
illustration: { layout: gratin, blended: [egg, semi-skimmed milk] }
