title: Chicken paprikash
mealType: dinner
cuisine: Hungarian
prepMinutes: 50
servings: 4
ingredients:
  skinless boneless chicken thighs: 550 g
  wholewheat penne: 180 g
  onion: 2
  red pepper: 2
  tomato: 2
  reduced-fat soured cream: 120 g
  paprika: 2 tbsp
  garlic clove: 2
  cornflour: 2 tsp
  rapeseed oil: 4 tsp
  salt: 0.5 tsp
steps:
  - Chop the onions finely and cook in the oil over a medium-low heat for 10 minutes until golden. Take off the heat and stir in the paprika so it does not scorch.
  - Add the halved thighs, sliced peppers, chopped tomatoes and garlic, salt and 200 ml water. Cover and simmer for 30 minutes until tender and cooked through.
  - Meanwhile, boil the pasta for 10 minutes and drain.
  - Mix the soured cream with the cornflour and a ladle of sauce, stir into the pan and heat gently for 2 minutes. Spoon over the pasta.
illustration: { layout: stew, blended: [reduced-fat soured cream] }
