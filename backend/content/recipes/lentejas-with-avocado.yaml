title: Lentejas with avocado
mealType: lunch
cuisine: Colombian
prepMinutes: 45
servings: 2
ingredients:
  dried green lentils: 130 g
  carrot: 1
  new potatoes: 100 g
  tomato: 2
  spring onion: 5
  garlic clove: 2
  ground cumin: 1.5 tsp
  avocado: 0.75
  fresh coriander: 10 g
  lime: 0.5
  olive oil: 2 tsp
  salt: 0.375 tsp
steps:
  - Rinse the lentils and simmer in 700 ml water for 15 minutes. Dice the carrot and potatoes, add and cook for 15 minutes more.
  - Meanwhile, finely chop the tomatoes, spring onions and garlic. Fry gently in the oil with the cumin and salt for 10 minutes to make a soft hogao.
  - Stir this into the lentils and simmer for 8 minutes until everything is tender and the broth has thickened.
  - Ladle into bowls and top with sliced avocado, chopped coriander and a squeeze of lime.
illustration: { layout: stew, blended: [] }
