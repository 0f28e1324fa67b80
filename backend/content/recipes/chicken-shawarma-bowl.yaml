title: Chicken shawarma bowl
mealType: lunch
cuisine: Lebanese
prepMinutes: 20
servings: 2
ingredients:
  skinless boneless chicken thighs: 260 g
  bulgur wheat: 80 g
  red cabbage: 150 g
  tomato: 2
  low-fat natural yogurt: 70 g
  tahini: 15 g
  garlic clove: 2
  lemon: 1
  baharat: 2 tsp
  ground turmeric: 0.5 tsp
  olive oil: 2 tsp
  salt: 0.25 tsp
steps:
  - Simmer the bulgur for 10 minutes until tender, then drain.
  - Meanwhile, cut the chicken into strips and coat with the spices, oil and half the salt and grated garlic. Fry over a high heat for 8 minutes until charred and cooked through.
  - Shred the cabbage and scrunch with half the lemon juice and the remaining salt. Mix the yogurt and tahini with the remaining garlic and juice.
  - Arrange everything in bowls with the chopped tomatoes and spoon over the sauce.
illustration: { layout: grain_bowl, blended: [tahini, low-fat natural yogurt] }
