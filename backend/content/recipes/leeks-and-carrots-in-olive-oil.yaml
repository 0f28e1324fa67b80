title: Leeks and carrots in olive oil
mealType: lunch
cuisine: Turkish
prepMinutes: 55
servings: 2
ingredients:
  leek: 3
  carrot: 2
  tinned chickpeas (drained): 160 g
  short-grain brown rice: 25 g
  lemon: 1
  fresh dill: 10 g
  olive oil: 7 tsp
  salt: 0.25 tsp
steps:
  - Slice the carrots on the slant and cook in most of the oil in a wide pan over a medium heat for 4 minutes.
  - Cut the leeks into 3 cm lengths, wash well and turn in the oil for 3 minutes without browning.
  - Add the rice, chickpeas, salt, half the lemon juice and 300 ml water. Cover and simmer gently for 35 minutes until the rice is soft.
  - Cool in the pan until just warm, then dress with the chopped dill and the remaining oil and juice.
illustration: { layout: stew, blended: [] }
