title: Roast roots with mustard lentils
mealType: lunch
cuisine: British
prepMinutes: 45
servings: 2
ingredients:
  carrot: 3
  parsnip: 1.5
  beetroot: 180 g
  dried green lentils: 100 g
  red onion: 1
  watercress: 40 g
  rapeseed oil: 2 tbsp
  wholegrain mustard: 1 tbsp
  cider vinegar: 1 tbsp
  fresh thyme: 3 g
  salt: 0.25 tsp
steps:
  - Heat the oven to 210 °C (190 °C fan). Cut the carrots and parsnips into batons and the beetroot and onion into thin wedges.
  - Toss with half the oil, the thyme and half the salt. Roast for 35 minutes, turning once, until tender and caramelised.
  - Meanwhile, simmer the lentils for 25 minutes until soft but whole. Drain and stir in the mustard, vinegar and remaining oil and salt.
  - Spoon the lentils among the roots and top with the watercress.
illustration: { layout: traybake, blended: [] }
