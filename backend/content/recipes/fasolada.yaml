title: Fasolada
mealType: lunch
cuisine: Greek
prepMinutes: 50
servings: 4
ingredients:
  tinned haricot beans (drained): 660 g
  carrot: 3
  celery stick: 3
  onion: 1
  tinned chopped tomatoes: 200 g
  tomato purée: 2 tbsp
  olive oil: 4 tbsp
  bay leaf: 2
  dried oregano: 1 tsp
  chilli flakes: 0.25 tsp
  fresh parsley: 10 g
  salt: 0.25 tsp
steps:
  - Chop the onion and slice the carrots and celery. Soften in half the oil over a medium heat for 8 minutes, then stir in the tomato purée.
  - Add the rinsed beans, tomatoes, bay, oregano, chilli, salt and 1 litre water. Simmer for 25 minutes.
  - Pour in the remaining oil and boil briskly for 5 minutes, until the broth thickens and turns orange.
  - Remove the bay and scatter with the chopped parsley.
illustration: { layout: soup, blended: [tomato purée, tinned chopped tomatoes] }
