title: Piri-piri chicken with slaw
mealType: dinner
cuisine: Portuguese
prepMinutes: 50
servings: 4
ingredients:
  skinless boneless chicken thighs: 600 g
  sweet potatoes: 550 g
  white cabbage: 400 g
  carrot: 2
  red pepper: 1
  red chilli: 3
  garlic clove: 4
  low-fat Greek yogurt: 120 g
  lemon: 2
  smoked paprika: 2 tsp
  dried oregano: 1 tsp
  olive oil: 3 tbsp
  salt: 0.375 tsp
steps:
  - Heat the oven to 220 °C (200 °C fan). Blend the pepper, chillies, garlic, paprika, oregano and salt with half the oil and half the lemon juice. Slash the chicken and coat it well.
  - Cut the sweet potatoes into wedges, toss with the remaining oil and roast for 10 minutes.
  - Put the chicken on a second tray and roast both for 25 minutes, basting once, until charred in spots and cooked through.
  - Shred the cabbage, grate the carrots and toss with the yogurt and remaining lemon juice. Serve alongside.
illustration: { layout: plate, blended: [] }
