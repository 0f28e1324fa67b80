title: Pasta e ceci
mealType: lunch
cuisine: Italian
prepMinutes: 20
servings: 2
ingredients:
  tinned chickpeas (drained): 240 g
  wholewheat orzo: 70 g
  spinach: 80 g
  tomato purée: 2 tbsp
  garlic clove: 3
  olive oil: 4 tsp
  fresh rosemary: 2 g
  chilli flakes: 0.25 tsp
  black pepper: 0.25 tsp
  salt: 0.125 tsp
steps:
  - Chop the garlic and rosemary and sizzle with the chilli in most of the oil over a medium heat for 1 minute. Add the tomato purée and fry for another minute.
  - Add the chickpeas and crush about a third. Pour in 650 ml boiling water and add the orzo and salt.
  - Simmer for 10 minutes, stirring often, until the pasta is tender and the broth thick.
  - Wilt in the spinach and finish with the pepper and remaining oil.
illustration: { layout: soup, blended: [tomato purée] }
