title: Lamb steaks with crushed broad beans
mealType: dinner
cuisine: British
prepMinutes: 20
servings: 2
ingredients:
  lean lamb leg: 280 g
  frozen broad beans: 380 g
  cherry tomatoes: 160 g
  fresh mint: 12 g
  garlic clove: 1
  lemon: 0.5
  fresh rosemary: 2 g
  olive oil: 4 tsp
  salt: 0.25 tsp
steps:
  - Cut the lamb into steaks and rub with the chopped rosemary, half the salt and a little of the oil.
  - Fry over a high heat for 3 minutes a side for pink meat, with the tomatoes blistering alongside. Rest for 4 minutes.
  - Meanwhile, boil the beans and garlic for 5 minutes. Drain and pulse roughly with the mint, lemon juice and the remaining oil and salt.
  - Serve the lamb on the beans with the tomatoes and resting juices.
illustration: { layout: plate, blended: [frozen broad beans] }
