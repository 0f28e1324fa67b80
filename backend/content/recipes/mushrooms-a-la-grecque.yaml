title: Mushrooms à la grecque
mealType: snack
cuisine: French
prepMinutes: 35
servings: 2
ingredients:
  chestnut mushrooms: 300 g
  shallot: 2
  dry white wine: 50 ml
  olive oil: 1 tbsp
  tomato purée: 2 tsp
  lemon: 0.5
  ground coriander: 1 tsp
  bay leaf: 1
  fresh parsley: 5 g
  salt: 0.125 tsp
steps:
  - Slice the shallots and soften them in the oil over a medium heat for 4 minutes. Stir in the coriander and tomato purée.
  - Add the quartered mushrooms, wine, lemon juice, bay and salt. Cover and simmer for 6 minutes.
  - Lift the mushrooms into a dish and boil the juices for 3 minutes, until syrupy. Discard the bay and pour them over.
  - Cool for 15 minutes and sprinkle with the chopped parsley.
illustration: { layout: salad, blended: [] }
