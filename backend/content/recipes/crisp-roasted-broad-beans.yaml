title: Crisp roasted broad beans
mealType: snack
cuisine: Everyday
prepMinutes: 45
servings: 2
ingredients:
  frozen broad beans: 260 g
  olive oil: 2 tsp
  ground cumin: 0.5 tsp
  sumac: 0.5 tsp
  salt: 0.125 tsp
steps:
  - Heat the oven to 190 °C (170 °C fan). Boil the beans for 2 minutes, drain and dry thoroughly in a tea towel.
  - Toss with the oil and salt and roast on a large tray for 30–35 minutes, shaking twice, until the skins split and the beans are crunchy.
  - Toss with the cumin and sumac while hot. They are crispest on the day they are made.
illustration: { layout: nibbles, blended: [] }
