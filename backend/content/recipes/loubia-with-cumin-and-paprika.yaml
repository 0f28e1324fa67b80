title: Loubia with cumin and paprika
mealType: dinner
cuisine: Algerian
prepMinutes: 20
servings: 2
ingredients:
  tinned haricot beans (drained): 380 g
  passata: 200 g
  shallot: 2
  garlic clove: 4
  ground cumin: 2 tsp
  paprika: 2 tsp
  cayenne pepper: 0.25 tsp
  red wine vinegar: 2 tsp
  fresh parsley: 10 g
  olive oil: 5 tsp
steps:
  - Grate the shallots and fry in the oil over a medium heat for 3 minutes.
  - Pound the garlic with the cumin, paprika and cayenne, add to the pan and stir for 30 seconds.
  - Add the passata, rinsed beans and 250 ml water. Simmer briskly for 11 minutes until the sauce is brick red and coats the beans.
  - Ladle into bowls and finish with the vinegar and chopped parsley.
illustration: { layout: stew, blended: [passata] }
