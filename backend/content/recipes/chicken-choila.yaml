title: Chicken choila
mealType: lunch
cuisine: Nepali
prepMinutes: 20
servings: 2
ingredients:
  skinless boneless chicken thighs: 280 g
  frozen edamame beans: 180 g
  tomato: 2
  red onion: 0.5
  cucumber: 0.5
  garlic clove: 3
  fresh ginger: 15 g
  chilli flakes: 1 tsp
  ground cumin: 1 tsp
  ground fenugreek: 0.25 tsp
  ground turmeric: 0.25 tsp
  lime: 1
  rapeseed oil: 1 tbsp
  salt: 0.25 tsp
steps:
  - Flatten the thighs and cook on a very hot griddle with the halved tomatoes for 5–6 minutes a side until charred and cooked through.
  - Meanwhile, boil the edamame for 4 minutes and drain. Slice the onion, cucumber, garlic and ginger thinly.
  - Mash the tomatoes with the chilli flakes, cumin, salt and lime juice. Chop the chicken and toss in with the onion and edamame.
  - Fry the garlic and ginger in the oil until golden, add the fenugreek and turmeric and pour over at once. Mix and serve with the cucumber.
illustration: { layout: salad, blended: [] }
