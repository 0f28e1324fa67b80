title: Lentils with tamarind and coriander
mealType: lunch
cuisine: Syrian
prepMinutes: 20
servings: 2
ingredients:
  tinned green lentils (drained): 380 g
  onion: 1.5
  fresh coriander: 30 g
  garlic clove: 4
  tamarind paste: 1 tbsp
  pomegranate seeds: 50 g
  ground cumin: 1 tsp
  sumac: 1 tsp
  olive oil: 2 tbsp
  salt: 0.125 tsp
steps:
  - Slice the onions thinly and fry in most of the oil over a medium-high heat for 12 minutes until dark gold.
  - Meanwhile, simmer the rinsed lentils with the tamarind, cumin, salt and 150 ml water for 8 minutes until thick.
  - Lift out the onions. Sizzle the crushed garlic and chopped coriander in the remaining oil for 1 minute.
  - Stir half the onions and coriander into the lentils. Top with the rest, the pomegranate seeds and sumac.
illustration: { layout: stew, blended: [] }
