title: Moussaka
mealType: dinner
cuisine: Greek
prepMinutes: 90
servings: 4
ingredients:
  aubergine: 3
  lean lamb mince: 300 g
  tinned green lentils (drained): 320 g
  tinned chopped tomatoes: 400 g
  onion: 1
  low-fat Greek yogurt: 300 g
  egg: 2
  garlic clove: 3
  ground cinnamon: 1 tsp
  dried oregano: 2 tsp
  ground nutmeg: 0.25 tsp
  olive oil: 4 tsp
  salt: 0.375 tsp
steps:
  - Heat the oven to 210 °C (190 °C fan). Slice the aubergines 1 cm thick, brush with the oil and roast for 25 minutes until soft.
  - Meanwhile, brown the lamb with the chopped onion in a dry pan over a medium-high heat. Add the crushed garlic, cinnamon, oregano, salt, tomatoes and lentils and simmer for 15 minutes.
  - Layer the meat and aubergines in a baking dish. Beat the yogurt with the eggs and nutmeg and spread on top.
  - Bake at 180 °C (160 °C fan) for 35 minutes until set and golden. Rest for 10 minutes.
illustration: { layout: gratin, blended: [low-fat Greek yogurt, egg] }
