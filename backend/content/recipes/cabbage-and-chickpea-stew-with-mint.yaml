title: Cabbage and chickpea stew with mint
mealType: lunch
cuisine: Lebanese
prepMinutes: 45
servings: 2
ingredients:
  white cabbage: 400 g
  tinned chickpeas (drained): 300 g
  tinned chopped tomatoes: 200 g
  onion: 1
  garlic clove: 4
  dried mint: 1 tbsp
  ground allspice: 0.5 tsp
  lemon: 1
  olive oil: 2 tbsp
  salt: 0.125 tsp
steps:
  - Slice the onion and cut the cabbage into rough squares. Fry in the oil over a medium-high heat for 12 minutes until wilted and browned in places.
  - Add the allspice, tomatoes, chickpeas and 250 ml water. Cover and simmer for 20 minutes until the cabbage is silky.
  - Pound the garlic with the salt and mint and mix with the lemon juice.
  - Stir into the stew and cook for 3 minutes more to soften the garlic's edge.
illustration: { layout: stew, blended: [] }
