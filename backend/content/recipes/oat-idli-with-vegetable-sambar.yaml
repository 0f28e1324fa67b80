title: Oat idli with vegetable sambar
mealType: breakfast
cuisine: Indian
prepMinutes: 45
servings: 2
ingredients:
  gluten-free oats: 65 g
  gram flour: 20 g
  dried red lentils: 50 g
  carrot: 1
  green beans: 80 g
  tomato: 1
  lemon: 0.5
  rapeseed oil: 2 tsp
  curry powder: 2 tsp
  tamarind paste: 1 tsp
  mustard seeds: 0.5 tsp
  bicarbonate of soda: 0.25 tsp
  salt: 0.125 tsp
steps:
  - Simmer the rinsed lentils, diced carrot, beans and tomato, curry powder, tamarind and salt in 500 ml water for 25 minutes, until soft.
  - Meanwhile, grind the oats coarsely. Mix with the gram flour, lemon juice and 130 ml water and rest for 10 minutes.
  - Fold in the bicarbonate of soda, spoon into lightly oiled idli moulds or ramekins and steam for 12 minutes, until springy.
  - Pop the mustard seeds in the remaining oil, stir into the sambar and ladle around the idli.
illustration: { layout: meatballs, blended: [gluten-free oats, gram flour] }
