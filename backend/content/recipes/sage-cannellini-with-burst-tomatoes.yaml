title: Sage cannellini with burst tomatoes
mealType: breakfast
cuisine: Italian
prepMinutes: 15
servings: 2
ingredients:
  tinned cannellini beans (drained): 360 g
  cherry tomatoes: 300 g
  garlic clove: 2
  olive oil: 4 tsp
  dried sage: 1.5 tsp
  salt: 0.125 tsp
  black pepper: 0.25 tsp
steps:
  - Heat three-quarters of the oil in a frying pan over a medium-high heat. Add the whole tomatoes, cover and cook for 5 minutes, shaking, until they burst.
  - Lower the heat and stir in the sliced garlic and sage for a minute.
  - Add the rinsed beans, salt and 100 ml water and simmer for 5 minutes, until the sauce coats them.
  - Finish with the pepper and remaining oil.
illustration: { layout: stew, blended: [] }
