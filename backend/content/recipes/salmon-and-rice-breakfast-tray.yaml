title: Salmon and rice breakfast tray
mealType: breakfast
cuisine: Japanese
prepMinutes: 35
servings: 2
ingredients:
  salmon fillet: 180 g
  short-grain brown rice: 70 g
  frozen edamame beans: 80 g
  cucumber: 0.5
  mooli: 80 g
  nori sheet: 1
  rice vinegar: 2 tsp
  tamari: 1 tsp
  salt: 0.125 tsp
steps:
  - Boil the rice for 30 minutes, adding the edamame for the last 4, then drain.
  - Meanwhile, sprinkle the salmon with the salt and leave for 15 minutes. Slice the cucumber thinly and toss with the vinegar.
  - Pat the fish dry and cook under a hot grill for 7 minutes, turning once, until it flakes.
  - Grate the mooli and moisten with the tamari. Serve everything in small dishes, with the nori cut into strips.
illustration: { layout: plate, blended: [] }
