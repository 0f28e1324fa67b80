title: Vegetable korma
mealType: dinner
cuisine: Indian
prepMinutes: 35
servings: 2
ingredients:
  cauliflower: 300 g
  carrot: 2
  frozen peas: 150 g
  onion: 1
  cashews: 40 g
  low-fat Greek yogurt: 120 g
  garlic clove: 2
  fresh ginger: 15 g
  ground cardamom: 0.5 tsp
  curry powder: 2 tsp
  rapeseed oil: 2 tsp
  salt: 0.25 tsp
  wholemeal chapati: 2
steps:
  - Chop the onion, garlic and ginger. Simmer with the cashews and 250 ml water for 10 minutes, then blend until silky.
  - Cut the cauliflower into florets and slice the carrots. Fry in the oil over a medium heat for 4 minutes, then stir in the cardamom and curry powder.
  - Pour in the cashew sauce, add the salt, cover and simmer gently for 12 minutes until tender. Add the peas for the last 3.
  - Stir in the yogurt off the heat and serve with the warmed chapatis.
illustration: { layout: stew, blended: [onion, cashews, low-fat Greek yogurt] }
