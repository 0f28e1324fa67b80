title: Eggs balado with green beans
mealType: dinner
cuisine: Indonesian
prepMinutes: 35
servings: 2
ingredients:
  egg: 4
  green beans: 280 g
  red pepper: 1
  tomato: 2
  red chilli: 3
  shallot: 3
  garlic clove: 2
  makrut lime leaf: 2
  lime: 0.5
  rapeseed oil: 1 tbsp
  salt: 0.25 tsp
  brown basmati rice: 65 g
steps:
  - Boil the rice for 25 minutes and drain. Meanwhile, boil the eggs for 9 minutes, cool, peel and dry well.
  - Pulse the pepper, tomatoes, chillies, shallots and garlic to a coarse paste.
  - Roll the eggs in the oil over a medium-high heat for 3 minutes until blistered, then lift out. Fry the paste with the lime leaves and salt for 6 minutes.
  - Add the halved beans, cover and cook for 7 minutes until tender. Return the eggs, turn to coat, squeeze in the lime and serve with the rice.
illustration: { layout: stew, blended: [red pepper, tomato] }
