title: Dill and broad bean polo
mealType: dinner
cuisine: Persian
prepMinutes: 55
servings: 2
ingredients:
  brown basmati rice: 100 g
  frozen broad beans: 300 g
  fresh dill: 50 g
  egg: 2
  low-fat Greek yogurt: 120 g
  garlic clove: 2
  saffron: 0.25 tsp
  rapeseed oil: 4 tsp
  salt: 0.25 tsp
steps:
  - Boil the rice for 18 minutes, adding the beans for the last 3. Drain and toss with the chopped dill, crushed garlic and salt. Steep the saffron in 3 tbsp hot water.
  - Heat the oil in a small non-stick pan, mound in the rice and sprinkle with the saffron water.
  - Cover tightly and cook over a medium heat for 5 minutes, then on low for 20, until a golden crust forms.
  - Boil the eggs for 7 minutes, peel and halve. Turn out the polo and serve with the eggs and yogurt.
illustration: { layout: pilaf, blended: [] }
