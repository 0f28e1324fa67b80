title: Seekh kebabs with mint chutney
mealType: dinner
cuisine: Indian
prepMinutes: 20
servings: 2
ingredients:
  lean lamb mince: 190 g
  tinned chickpeas (drained): 120 g
  red onion: 1
  green chilli: 2
  fresh ginger: 15 g
  garam masala: 1 tbsp
  fresh mint: 20 g
  fresh coriander: 20 g
  0% Greek yogurt: 80 g
  lemon: 0.5
  salt: 0.125 tsp
  wholemeal chapati: 2
steps:
  - Heat the grill to high. Pulse the chickpeas, ginger, half the onion and half the chillies until fine, then knead with the lamb, garam masala and salt.
  - Squeeze along flat metal skewers in slim sausages. Grill for 9–10 minutes, turning, until browned and cooked through.
  - Meanwhile, blend the mint leaves, coriander, remaining chilli and lemon juice with the yogurt. Slice the remaining onion into fine rings.
  - Slide the kebabs onto the warmed chapatis and top with the chutney and onion.
illustration: { layout: skewers, blended: [lean lamb mince, tinned chickpeas (drained)] }
