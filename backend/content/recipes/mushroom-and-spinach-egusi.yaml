title: Mushroom and spinach egusi
mealType: dinner
cuisine: Nigerian
prepMinutes: 35
servings: 2
ingredients:
  chestnut mushrooms: 300 g
  spinach: 250 g
  pumpkin seeds: 70 g
  red pepper: 1
  tomato: 2
  onion: 1
  Scotch bonnet chilli: 0.5
  smoked paprika: 1 tsp
  rapeseed oil: 2 tsp
  salt: 0.25 tsp
  millet: 55 g
steps:
  - Grind the pumpkin seeds finely and mix to a stiff paste with 4 tbsp water. Blend the pepper, tomatoes, onion and deseeded chilli.
  - Quarter the mushrooms and brown in the oil over a high heat for 5 minutes. Add the blended sauce, paprika and salt and cook for 8 minutes.
  - Add 150 ml water and drop in teaspoons of the seed paste. Cover and simmer without stirring for 10 minutes until firm. Meanwhile, boil the millet for 15 minutes and drain.
  - Chop the spinach, fold in for 2 minutes and serve with the millet.
illustration: { layout: stew, blended: [red pepper, tomato] }
