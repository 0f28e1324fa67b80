title: Mojo sea bass with avocado salad
mealType: dinner
cuisine: Cuban
prepMinutes: 20
servings: 2
ingredients:
  sea bass fillet: 280 g
  avocado: 0.75
  tinned black beans (drained): 200 g
  orange: 1
  watercress: 60 g
  red onion: 0.5
  garlic clove: 4
  lime: 1
  ground cumin: 0.5 tsp
  dried oregano: 0.5 tsp
  olive oil: 1 tbsp
  salt: 0.125 tsp
steps:
  - Peel and segment the orange over a bowl, squeezing in the juice from the core. Toss the segments with the beans, watercress and sliced avocado and onion.
  - Dry the sea bass and sprinkle with the salt. Fry skin-side down in half the oil over a medium-high heat for 4 minutes, then turn for 1 minute until opaque. Lift onto plates.
  - Lower the heat and fry the sliced garlic in the remaining oil until pale gold. Add the cumin, oregano, lime juice and saved orange juice and bubble for 20 seconds.
  - Spoon over the fish and salad.
illustration: { layout: plate, blended: [] }
