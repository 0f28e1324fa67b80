title: Pot-roast chicken with Savoy cabbage
mealType: dinner
cuisine: French
prepMinutes: 70
servings: 4
ingredients:
  skinless chicken drumsticks: 1000 g
  Savoy cabbage: 700 g
  new potatoes: 400 g
  carrot: 3
  onion: 1
  lean back bacon: 70 g
  dry white wine: 150 ml
  reduced-salt chicken stock: 150 ml
  fresh thyme: 5 g
  olive oil: 2 tbsp
  black pepper: 0.5 tsp
steps:
  - Cut the cabbage into wedges, blanch for 3 minutes and drain. Heat the oven to 180 °C (160 °C fan).
  - Brown the drumsticks in the oil in a large casserole over a medium-high heat and lift out. Fry the diced bacon and sliced onion and carrots for 5 minutes.
  - Add the wine, stock, thyme, pepper, halved potatoes and cabbage and set the chicken on top.
  - Cover and bake for 45 minutes until the chicken is cooked to the bone and the cabbage is meltingly soft.
illustration: { layout: stew, blended: [] }
