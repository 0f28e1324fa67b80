title: Halloumi and tomato breakfast pitta
mealType: breakfast
cuisine: Cypriot
prepMinutes: 10
servings: 2
ingredients:
  wholemeal pitta: 2
  halloumi: 60 g
  tomato: 2
  cucumber: 0.5
  avocado: 0.5
  fresh mint: 5 g
  dried oregano: 0.5 tsp
  lemon: 0.25
steps:
  - Slice the halloumi thinly and the tomatoes thickly, and sprinkle both with the oregano.
  - Sear in a dry non-stick pan over a medium-high heat for 1–2 minutes a side, until the cheese is golden.
  - Toast the pittas and split them open. Crush the avocado with the lemon juice and spread it inside.
  - Fill with the halloumi, tomatoes, sliced cucumber and mint leaves.
illustration: { layout: sandwich, blended: [] }
