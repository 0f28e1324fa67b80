title: Lamb rogan josh
mealType: dinner
cuisine: Indian
prepMinutes: 90
servings: 4
ingredients:
  lean lamb leg: 560 g
  onion: 2
  red pepper: 2
  tinned chopped tomatoes: 400 g
  low-fat natural yogurt: 150 g
  garlic clove: 4
  fresh ginger: 25 g
  rapeseed oil: 1.5 tbsp
  cardamom pod: 6
  paprika: 1 tbsp
  fennel seeds: 2 tsp
  garam masala: 2 tsp
  salt: 0.5 tsp
  wholemeal chapati: 4
steps:
  - Cube the lamb and brown in the oil in a casserole over a high heat, in batches. Lift out.
  - Slice the onions and fry over a medium heat for 10 minutes. Grate in the garlic and ginger, then add the paprika and the crushed cardamom and fennel seeds.
  - Stir in the yogurt a spoonful at a time. Add the lamb, tomatoes, salt and 200 ml water, cover and simmer gently for 45 minutes.
  - Add the peppers in chunks and cook uncovered for 20 minutes until the lamb is tender. Finish with the garam masala and serve with the warmed chapatis.
illustration: { layout: stew, blended: [tinned chopped tomatoes, low-fat natural yogurt] }
