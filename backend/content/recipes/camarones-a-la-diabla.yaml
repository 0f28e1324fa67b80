title: Camarones a la diabla
mealType: dinner
cuisine: Mexican
prepMinutes: 20
servings: 2
ingredients:
  raw peeled prawns: 300 g
  tinned chopped tomatoes: 250 g
  jarred roasted red peppers (drained): 60 g
  onion: 1
  garlic clove: 3
  chipotle paste: 2 tsp
  chilli flakes: 1 tsp
  olive oil: 2 tsp
  avocado: 0.75
  corn tortilla: 4
  lime: 0.5
steps:
  - Blend the tomatoes, roasted peppers, garlic, chipotle and chilli flakes until smooth.
  - Slice the onion and fry in the oil over a medium-high heat for 4 minutes. Pour in the sauce, standing back as it spits, and cook for 6 minutes until thick and dark red.
  - Add the prawns and simmer for 3–4 minutes until opaque throughout.
  - Slice the avocado and sprinkle with the lime juice. Serve beside the prawns to cool the heat, with the tortillas warmed in a dry pan.
illustration: { layout: stew, blended: [tinned chopped tomatoes] }
