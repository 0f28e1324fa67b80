title: Vegetable biryani
mealType: dinner
cuisine: Indian
prepMinutes: 65
servings: 2
ingredients:
  brown basmati rice: 85 g
  cauliflower: 250 g
  green beans: 120 g
  frozen peas: 100 g
  onion: 1
  low-fat Greek yogurt: 150 g
  garlic clove: 2
  fresh ginger: 15 g
  garam masala: 1 tbsp
  cardamom pod: 4
  saffron: 0.25 tsp
  fresh mint: 10 g
  rapeseed oil: 1.5 tbsp
  salt: 0.25 tsp
steps:
  - Boil the rice with the cardamom for 18 minutes and drain. Soak the saffron in 4 tbsp hot water.
  - Meanwhile, finely slice the onion and fry in the oil in a casserole over a medium heat for 12 minutes until deep brown. Lift out half.
  - Grate in the garlic and ginger. Add the cauliflower in small florets, the chopped beans, garam masala and salt and fry for 5 minutes. Stir in the peas and yogurt.
  - Layer on the rice, torn mint, reserved onion and saffron water. Cover tightly, cook on the lowest heat for 18 minutes and rest for 5.
illustration: { layout: pilaf, blended: [] }
