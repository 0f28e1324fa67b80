title: Moong dal khichdi
mealType: dinner
cuisine: Indian
prepMinutes: 50
servings: 2
ingredients:
  dried moong dal: 110 g
  brown basmati rice: 55 g
  green beans: 120 g
  carrot: 1
  tomato: 1
  fresh ginger: 20 g
  green chilli: 1
  cumin seeds: 2 tsp
  ground turmeric: 0.5 tsp
  black pepper: 0.25 tsp
  rapeseed oil: 4 tsp
  salt: 0.375 tsp
steps:
  - Rinse the dal and rice until the water runs clear. Dice the beans, carrot and tomato and grate the ginger.
  - Fry the ginger in half the oil over a medium heat for 1 minute. Add the dal, rice, turmeric, pepper, salt and 800 ml water, cover and simmer for 25 minutes.
  - Add the vegetables and cook for 15 minutes more, stirring now and then, until soft and spoonable.
  - Slice the chilli and sizzle with the cumin in the remaining oil for 30 seconds. Pour over each bowl.
illustration: { layout: pilaf, blended: [dried moong dal] }
