title: Bombay toastie
mealType: lunch
cuisine: Indian
prepMinutes: 20
servings: 2
ingredients:
  slice of wholemeal bread: 4
  new potatoes: 100 g
  cooked beetroot: 80 g
  tomato: 1
  red onion: 0.5
  reduced-fat Cheddar: 55 g
  fresh coriander: 30 g
  fresh mint: 10 g
  green chilli: 1
  lime: 1
  garam masala: 0.5 tsp
  rapeseed oil: 1 tbsp
steps:
  - Slice the potatoes thinly and boil for 6 minutes until tender. Drain.
  - Meanwhile, blend the herbs, chilli and lime juice with just enough water to make a thick chutney. Spread it over the bread.
  - Layer half the slices with the potato and finely sliced beetroot, tomato and onion. Sprinkle with garam masala and grated cheese and close.
  - Brush with the oil and fry over a medium heat, pressing firmly, for 3 minutes a side until crisp.
illustration: { layout: sandwich, blended: [fresh coriander, fresh mint] }
