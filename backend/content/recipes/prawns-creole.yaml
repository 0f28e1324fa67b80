title: Prawns Creole
mealType: dinner
cuisine: American
prepMinutes: 20
servings: 2
ingredients:
  raw peeled prawns: 260 g
  tinned chopped tomatoes: 400 g
  quinoa: 90 g
  green pepper: 1
  celery stick: 2
  onion: 0.5
  garlic clove: 2
  Cajun seasoning: 2 tsp
  bay leaf: 1
  hot pepper sauce: 1 tsp
  rapeseed oil: 4 tsp
steps:
  - Rinse the quinoa, boil for 14 minutes and drain.
  - Meanwhile, finely dice the pepper, celery and onion and fry in the oil over a medium-high heat for 4 minutes. Add the crushed garlic and Cajun seasoning.
  - Add the tomatoes and bay and simmer briskly for 7 minutes. Stir in the prawns and cook for 3 minutes until pink and curled.
  - Remove the bay, add the pepper sauce and spoon over the quinoa.
illustration: { layout: stew, blended: [tinned chopped tomatoes] }
