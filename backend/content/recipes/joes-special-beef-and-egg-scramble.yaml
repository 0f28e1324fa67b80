title: Joe's special beef and egg scramble
mealType: breakfast
cuisine: American
prepMinutes: 20
servings: 2
ingredients:
  lean beef mince: 160 g
  egg: 3
  spinach: 200 g
  chestnut mushrooms: 150 g
  onion: 1
  garlic clove: 2
  olive oil: 2 tsp
  dried oregano: 1 tsp
  ground nutmeg: 0.125 tsp
  salt: 0.125 tsp
steps:
  - Chop the onion and slice the mushrooms. Fry in the oil over a medium-high heat for 5 minutes.
  - Add the beef, crushed garlic, oregano, nutmeg and salt and fry for 5 minutes, breaking up the meat, until browned right through.
  - Add the spinach by the handful and cook until its liquid has gone.
  - Lower the heat, pour in the beaten eggs and stir for 2 minutes, until just set.
illustration: { layout: scramble, blended: [egg] }
