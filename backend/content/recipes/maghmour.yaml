title: Maghmour
mealType: dinner
cuisine: Lebanese
prepMinutes: 60
servings: 4
ingredients:
  aubergine: 3
  tinned chickpeas (drained): 600 g
  tinned chopped tomatoes: 800 g
  onion: 2
  garlic clove: 8
  dried mint: 1 tbsp
  paprika: 1 tsp
  ground allspice: 0.5 tsp
  olive oil: 4 tbsp
  salt: 0.25 tsp
steps:
  - Heat the oven to 220 °C (200 °C fan). Peel the aubergines in stripes, cut into large chunks and toss with half the oil. Roast for 25 minutes until browned.
  - Meanwhile, cook the sliced onions and halved garlic cloves in the remaining oil over a medium-low heat for 12 minutes.
  - Add the paprika, allspice, salt, tomatoes, chickpeas and 150 ml water, then the aubergines. Simmer for 20 minutes until rich and soft.
  - Rub in the mint and let the stew cool a little before serving.
illustration: { layout: stew, blended: [tinned chopped tomatoes] }
