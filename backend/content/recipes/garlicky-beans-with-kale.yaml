title: Garlicky beans with kale
mealType: lunch
cuisine: Italian
prepMinutes: 18
servings: 2
ingredients:
  tinned cannellini beans (drained): 400 g
  kale: 200 g
  cherry tomatoes: 120 g
  garlic clove: 4
  fresh rosemary: 2 g
  chilli flakes: 0.25 tsp
  olive oil: 2 tbsp
  lemon: 0.5
  salt: 0.125 tsp
steps:
  - Strip and shred the kale. Boil for 4 minutes, then drain, saving a mug of the water.
  - Gently fry the sliced garlic, chopped rosemary and chilli in two thirds of the oil for 2 minutes. Add the halved tomatoes and cook over a medium heat for 3 minutes.
  - Add the rinsed beans, kale, salt and 150 ml of the water. Simmer for 5 minutes, crushing some beans to thicken the juices.
  - Finish with the lemon juice and remaining oil.
illustration: { layout: stew, blended: [] }
