title: Salt-grilled mackerel with daikon
mealType: dinner
cuisine: Japanese
prepMinutes: 20
servings: 2
ingredients:
  mackerel fillet: 240 g
  mooli: 200 g
  spinach: 200 g
  bulgur wheat: 70 g
  sesame seeds: 5 g
  reduced-salt soy sauce: 2 tsp
  lemon: 0.5
  salt: 0.125 tsp
steps:
  - Slash the mackerel skin, sprinkle with the salt and leave for 8 minutes while the grill heats to high. Boil the bulgur for 10 minutes and drain.
  - Pat the fish dry and grill skin-side up for 6–7 minutes until blistered and opaque throughout.
  - Meanwhile, wilt the spinach in a covered pan, squeeze into a log, slice and sprinkle with the sesame seeds. Peel and finely grate the mooli and drain lightly.
  - Serve the fish with the bulgur, spinach, lemon and a mound of mooli doused in the soy sauce.
illustration: { layout: plate, blended: [] }
