title: Matambre with tomato salad
mealType: dinner
cuisine: Argentinian
prepMinutes: 120
servings: 4
ingredients:
  lean beef steak: 550 g
  egg: 2
  spinach: 100 g
  carrot: 1
  jarred roasted red peppers (drained): 80 g
  garlic clove: 3
  fresh parsley: 25 g
  dried oregano: 2 tsp
  tomato: 6
  red onion: 1
  tinned butter beans (drained): 400 g
  red wine vinegar: 2 tbsp
  olive oil: 2 tbsp
  salt: 0.25 tsp
steps:
  - Boil the eggs for 9 minutes, peel and quarter. Butterfly the beef, in one piece, and beat to a sheet 1 cm thick.
  - Sprinkle with the salt, chopped garlic and parsley and half the oregano. Cover with the spinach, grated carrot, peppers and eggs, roll tightly and tie.
  - Brown in a third of the oil in a casserole. Add 400 ml water, cover and simmer gently for 70 minutes, turning once, until tender. Rest for 15 minutes.
  - Slice the tomatoes and onion and toss with the beans, vinegar and remaining oil and oregano. Serve with thick slices of the roll.
illustration: { layout: plate, blended: [] }
