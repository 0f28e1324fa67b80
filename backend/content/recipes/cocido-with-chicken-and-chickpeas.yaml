title: Cocido with chicken and chickpeas
mealType: dinner
cuisine: Spanish
prepMinutes: 70
servings: 4
ingredients:
  skinless chicken drumsticks: 800 g
  tinned chickpeas (drained): 480 g
  white cabbage: 400 g
  carrot: 3
  turnips: 200 g
  leek: 1
  chorizo: 50 g
  garlic clove: 3
  bay leaf: 2
  smoked paprika: 1 tsp
  olive oil: 4 tsp
steps:
  - Cover the drumsticks, bay and chorizo with 1.2 litres water, bring to a simmer, skim and cook for 20 minutes.
  - Add the carrots, turnips and leek in large pieces with the chickpeas. Simmer for 30 minutes until the chicken is falling from the bone.
  - Meanwhile, boil the chopped cabbage for 6 minutes and drain. Fry the sliced garlic in the oil over a medium heat until golden, add the paprika and toss the cabbage through.
  - Remove the bay, slice the chorizo and serve the meats, chickpeas and vegetables in their broth with the cabbage on top.
illustration: { layout: stew, blended: [] }
