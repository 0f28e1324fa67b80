title: Shish taouk with bulgur
mealType: dinner
cuisine: Lebanese
prepMinutes: 60
servings: 2
ingredients:
  skinless chicken breast: 280 g
  bulgur wheat: 90 g
  red pepper: 1
  red onion: 1
  low-fat Greek yogurt: 100 g
  garlic clove: 3
  lemon: 1
  tomato purée: 2 tsp
  baharat: 1.5 tsp
  fresh parsley: 20 g
  olive oil: 1 tbsp
  salt: 0.25 tsp
steps:
  - Mix the yogurt, crushed garlic, lemon juice and salt and set half aside as a sauce. Stir the purée and baharat into the rest, add the cubed chicken and chill for 30 minutes.
  - Heat the grill to high. Thread the chicken on to metal skewers with squares of pepper and onion and brush with half the oil.
  - Grill for 12–14 minutes, turning, until charred and cooked through.
  - Meanwhile, boil the bulgur for 12 minutes, drain and toss with the chopped parsley and remaining oil. Serve with the skewers and sauce.
illustration: { layout: skewers, blended: [] }
