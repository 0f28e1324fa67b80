title: Squash, chickpea and apricot tagine
mealType: dinner
cuisine: Moroccan
prepMinutes: 50
servings: 4
ingredients:
  butternut squash: 650 g
  tinned chickpeas (drained): 600 g
  tinned chopped tomatoes: 400 g
  dried apricots: 50 g
  onion: 1
  garlic clove: 3
  fresh ginger: 15 g
  ras el hanout: 4 tsp
  harissa paste: 2 tsp
  sesame seeds: 20 g
  fresh coriander: 15 g
  olive oil: 3 tbsp
steps:
  - Slice the onion and soften in the oil in a casserole over a medium heat for 8 minutes. Add the grated garlic and ginger and the ras el hanout and stir until fragrant.
  - Add the peeled squash in large cubes, the quartered apricots, tomatoes, harissa and 350 ml water. Cover and simmer for 20 minutes.
  - Stir in the chickpeas and cook uncovered for 10 minutes until the squash is tender and the sauce clings.
  - Toast the sesame seeds in a dry pan and sprinkle over with the chopped coriander.
illustration: { layout: stew, blended: [] }
