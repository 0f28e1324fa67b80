title: Avial with brown rice
mealType: dinner
cuisine: Indian
prepMinutes: 35
servings: 2
ingredients:
  green beans: 200 g
  carrot: 2
  courgette: 1
  frozen peas: 120 g
  low-fat Greek yogurt: 200 g
  desiccated coconut: 14 g
  green chilli: 2
  cumin seeds: 1 tsp
  ground turmeric: 0.5 tsp
  curry leaf: 12
  rapeseed oil: 1 tbsp
  salt: 0.25 tsp
  brown basmati rice: 80 g
steps:
  - Boil the rice for 25 minutes and drain. Soak the coconut in 4 tbsp hot water.
  - Meanwhile, cut the beans, carrots and courgette into finger-length batons. Simmer the carrots and beans, covered, with the turmeric, salt and 150 ml water for 6 minutes. Add the courgette and peas for 4 more.
  - Grind the coconut, chillies and cumin to a coarse paste, fold into the vegetables and cook for 3 minutes.
  - Take off the heat and stir in the yogurt. Crisp the curry leaves in the hot oil, pour on top and serve with the rice.
illustration: { layout: stew, blended: [low-fat Greek yogurt, desiccated coconut] }
