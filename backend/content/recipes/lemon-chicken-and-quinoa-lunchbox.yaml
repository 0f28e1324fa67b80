title: Lemon chicken and quinoa lunchbox
mealType: lunch
cuisine: Everyday
prepMinutes: 20
servings: 2
ingredients:
  skinless chicken breast: 240 g
  quinoa: 80 g
  broccoli: 220 g
  red pepper: 1
  hummus: 50 g
  lemon: 1
  garlic clove: 1
  dried oregano: 1.5 tsp
  olive oil: 2 tsp
  salt: 0.25 tsp
steps:
  - Boil the rinsed quinoa for 12 minutes, adding the broccoli, in small florets, for the last 3. Cool under the tap and drain well.
  - Meanwhile, cube the chicken and toss with the oil, oregano, salt, grated garlic and lemon zest. Fry over a medium-high heat for 7 minutes until cooked through, then add half the lemon juice.
  - Thin the hummus with the remaining juice.
  - Pack into boxes with the diced pepper and hummus dressing. Eat now, or cool and refrigerate for up to two days.
illustration: { layout: grain_bowl, blended: [] }
