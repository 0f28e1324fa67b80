title: Mojo pork sandwich
mealType: lunch
cuisine: Cuban
prepMinutes: 20
servings: 2
ingredients:
  slice of wholemeal bread: 4
  pork fillet: 220 g
  onion: 1
  orange: 1
  lime: 1
  garlic clove: 3
  gherkins: 20 g
  watercress: 50 g
  Dijon mustard: 2 tsp
  ground cumin: 1 tsp
  dried oregano: 1 tsp
  olive oil: 1 tbsp
steps:
  - Slice the pork thinly. Toss with the crushed garlic, cumin, oregano, lime juice and a good squeeze of the orange.
  - Fry the onion, in rings, in most of the oil over a medium-high heat for 4 minutes. Add the pork and marinade and cook for 5 minutes until sticky and cooked through.
  - Spread the bread with mustard and fill with the pork and sliced gherkins. Brush with the remaining oil and press in a hot pan for 2 minutes a side.
  - Serve with the watercress and remaining orange, sliced.
illustration: { layout: sandwich, blended: [] }
