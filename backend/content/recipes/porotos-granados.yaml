title: Porotos granados
mealType: dinner
cuisine: Chilean
prepMinutes: 40
servings: 2
ingredients:
  tinned pinto beans (drained): 320 g
  butternut squash: 250 g
  frozen sweetcorn: 130 g
  onion: 1
  garlic clove: 2
  paprika: 2 tsp
  ground cumin: 0.5 tsp
  fresh basil: 20 g
  olive oil: 4 tsp
  salt: 0.125 tsp
steps:
  - Chop the onion and garlic and soften in half the oil over a medium heat for 6 minutes.
  - Peel and dice the squash. Add with the cumin, salt, beans and 400 ml water and simmer for 18 minutes until it starts to break up.
  - Blend half the sweetcorn with half the basil and a ladle of the broth. Stir in with the whole kernels and cook for 8 minutes, stirring, until thick.
  - Warm the paprika gently in the remaining oil. Drizzle over each bowl and tear on the rest of the basil.
illustration: { layout: stew, blended: [frozen sweetcorn] }
