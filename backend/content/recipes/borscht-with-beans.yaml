title: Borscht with beans
mealType: lunch
cuisine: Ukrainian
prepMinutes: 55
servings: 4
ingredients:
  beetroot: 500 g
  tinned kidney beans (drained): 400 g
  white cabbage: 300 g
  potatoes: 200 g
  carrot: 2
  onion: 1
  tomato purée: 2 tbsp
  gluten-free reduced-salt vegetable stock: 400 ml
  rapeseed oil: 3 tbsp
  red wine vinegar: 2 tbsp
  garlic clove: 3
  bay leaf: 2
  fresh dill: 20 g
steps:
  - Chop the onion and coarsely grate the carrots and peeled beetroot. Fry in the oil over a medium heat for 10 minutes, then add the tomato purée and vinegar.
  - Add the diced potatoes, bay, stock and 1.2 litres water and simmer for 12 minutes.
  - Add the finely shredded cabbage and the beans and cook for 12 minutes, until tender.
  - Remove the bay, stir in the crushed garlic and chopped dill and stand, covered, for 5 minutes.
illustration: { layout: soup, blended: [beetroot, tomato purée] }
