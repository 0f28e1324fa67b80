title: Calentado with beef and red beans
mealType: breakfast
cuisine: Colombian
prepMinutes: 35
servings: 2
ingredients:
  lean beef steak: 150 g
  tinned kidney beans (drained): 180 g
  brown basmati rice: 60 g
  tomato: 2
  spring onion: 4
  garlic clove: 1
  rapeseed oil: 2 tsp
  ground cumin: 1 tsp
  fresh coriander: 5 g
  salt: 0.125 tsp
steps:
  - Boil the rice for 25 minutes and drain.
  - Meanwhile, cut the steak into small strips, season with the salt and sear in half the oil over a high heat for 2 minutes. Set aside.
  - Cook the chopped spring onions, garlic, tomatoes and cumin in the remaining oil over a medium heat for 8 minutes, until saucy.
  - Add the rinsed beans, rice and beef, stir for 4 minutes, until piping hot, and scatter with coriander.
illustration: { layout: pilaf, blended: [] }
