title: Cod à l'armoricaine
mealType: dinner
cuisine: French
prepMinutes: 40
servings: 2
ingredients:
  cod fillet: 300 g
  tinned chopped tomatoes: 400 g
  brown basmati rice: 80 g
  shallot: 3
  carrot: 2
  dry white wine: 100 ml
  garlic clove: 2
  tomato purée: 1 tbsp
  cayenne pepper: 0.25 tsp
  fresh tarragon: 6 g
  olive oil: 4 tsp
  salt: 0.25 tsp
steps:
  - Boil the rice for 25 minutes and drain.
  - Meanwhile, dice the shallots, carrots and garlic very finely and soften in the oil over a medium heat for 8 minutes. Stir in the purée and cayenne, add the wine and reduce by half.
  - Add the tomatoes and salt and simmer for 15 minutes until rich.
  - Cut the cod into thick medallions, settle them in the sauce, cover and cook for 6 minutes until opaque. Sprinkle with the chopped tarragon and serve with the rice.
illustration: { layout: stew, blended: [tinned chopped tomatoes] }
