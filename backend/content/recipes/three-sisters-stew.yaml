title: Three sisters stew
mealType: dinner
cuisine: American
prepMinutes: 45
servings: 4
ingredients:
  butternut squash: 600 g
  tinned pinto beans (drained): 520 g
  frozen sweetcorn: 240 g
  tinned chopped tomatoes: 400 g
  onion: 1
  jalapeño: 2
  pumpkin seeds: 50 g
  garlic clove: 3
  ground cumin: 2 tsp
  dried sage: 1 tsp
  rapeseed oil: 2 tbsp
  salt: 0.25 tsp
steps:
  - Toast the pumpkin seeds in a dry casserole over a medium heat until they pop, then tip out.
  - Add the oil and soften the chopped onion for 6 minutes. Stir in the chopped garlic and jalapeños, cumin and sage.
  - Add the squash, peeled and cut into 2 cm cubes, with the tomatoes, salt and 450 ml water. Cover and simmer for 18 minutes until nearly tender.
  - Add the beans and sweetcorn and cook uncovered for 10 minutes to thicken. Scatter with the seeds.
illustration: { layout: stew, blended: [] }
