title: Chicken dhansak
mealType: dinner
cuisine: Indian
prepMinutes: 50
servings: 2
ingredients:
  skinless boneless chicken thighs: 260 g
  dried red lentils: 90 g
  butternut squash: 200 g
  tinned chopped tomatoes: 200 g
  onion: 1
  garlic clove: 3
  fresh ginger: 15 g
  curry powder: 1 tbsp
  ground fenugreek: 0.25 tsp
  tamarind paste: 2 tsp
  fresh mint: 5 g
  rapeseed oil: 2 tsp
  salt: 0.25 tsp
steps:
  - Rinse the lentils and dice the peeled squash. Simmer together in 450 ml water for 20 minutes, then mash.
  - Meanwhile, chop the onion and fry in the oil over a medium heat for 8 minutes. Cut the chicken into chunks, add and brown for 5 minutes.
  - Grate in the garlic and ginger, stir in the curry powder and fenugreek, then add the tomatoes, salt and lentil mash.
  - Simmer gently for 15 minutes, stirring often, until the chicken is cooked through. Sharpen with the tamarind and scatter with torn mint.
illustration: { layout: stew, blended: [dried red lentils, butternut squash] }
