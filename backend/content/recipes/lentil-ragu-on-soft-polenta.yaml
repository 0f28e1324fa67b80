title: Lentil ragù on soft polenta
mealType: dinner
cuisine: Italian
prepMinutes: 55
servings: 4
ingredients:
  dried green lentils: 200 g
  polenta: 130 g
  tinned chopped tomatoes: 400 g
  carrot: 2
  celery stick: 2
  onion: 1
  dried porcini mushrooms: 10 g
  garlic clove: 2
  fresh rosemary: 4 g
  nutritional yeast: 2 tbsp
  olive oil: 3 tbsp
  salt: 0.75 tsp
steps:
  - Finely dice the onion, carrots and celery and soften in two-thirds of the oil over a medium heat for 8 minutes. Add the chopped garlic and rosemary.
  - Add the rinsed lentils, crumbled porcini and 650 ml water and simmer for 20 minutes. Add the tomatoes and half the salt and cook for 18 minutes more until tender.
  - Whisk the polenta into 750 ml boiling water with the remaining salt. Stir over a low heat until soft, about 5 minutes for the quick-cook kind.
  - Beat in the yeast and remaining oil and top with the ragù.
illustration: { layout: stew, blended: [polenta, tinned chopped tomatoes] }
