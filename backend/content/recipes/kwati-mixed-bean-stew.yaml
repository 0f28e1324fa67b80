title: Kwati mixed bean stew
mealType: dinner
cuisine: Nepali
prepMinutes: 50
servings: 4
ingredients:
  dried moong dal: 120 g
  tinned kidney beans (drained): 240 g
  tinned black-eyed beans (drained): 240 g
  tinned chickpeas (drained): 240 g
  onion: 1
  tomato: 3
  garlic clove: 4
  fresh ginger: 25 g
  ground cumin: 2 tsp
  ground turmeric: 1 tsp
  cayenne pepper: 0.5 tsp
  dried thyme: 1 tsp
  rapeseed oil: 3 tbsp
  salt: 0.25 tsp
steps:
  - Chop the onion and fry in two-thirds of the oil over a medium heat for 7 minutes. Grate in the garlic and ginger and add the cumin, turmeric and cayenne.
  - Chop the tomatoes and cook them in for 4 minutes. Add the rinsed dal and 1 litre water and simmer for 20 minutes.
  - Tip in all the beans, the chickpeas and salt and simmer for 15 minutes more until the dal has melted into a thick broth.
  - Sizzle the thyme in the remaining oil for a few seconds and stir through just before serving.
illustration: { layout: stew, blended: [dried moong dal, tomato] }
