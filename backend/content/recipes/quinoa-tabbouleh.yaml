title: Quinoa tabbouleh
mealType: lunch
cuisine: Lebanese
prepMinutes: 20
servings: 2
ingredients:
  quinoa: 90 g
  fresh parsley: 90 g
  tomato: 3
  tinned green lentils (drained): 120 g
  spring onion: 4
  fresh mint: 20 g
  Little Gem lettuce: 1
  lemon: 1.5
  olive oil: 2 tbsp
  ground allspice: 0.25 tsp
  salt: 0.25 tsp
steps:
  - Rinse the quinoa, simmer for 12 minutes, then cool in a sieve under the tap and squeeze out the water.
  - Meanwhile, bunch the dry parsley and mint and slice very finely with a sharp knife. Dice the tomatoes small and slice the spring onions.
  - Mix with the quinoa, rinsed lentils, lemon juice, oil, allspice and salt. It should be sharp and mostly green.
  - Serve with the lettuce leaves for scooping.
illustration: { layout: salad, blended: [] }
