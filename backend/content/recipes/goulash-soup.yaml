title: Goulash soup
mealType: lunch
cuisine: Hungarian
prepMinutes: 120
servings: 4
ingredients:
  lean stewing beef: 480 g
  potatoes: 400 g
  onion: 2
  red pepper: 2
  carrot: 2
  parsnip: 1
  tomato: 2
  garlic clove: 3
  rapeseed oil: 2 tbsp
  paprika: 2 tbsp
  caraway seeds: 1 tsp
  salt: 0.5 tsp
steps:
  - Finely chop the onions and cook in the oil over a medium heat for 10 minutes, until golden. Add the beef, in 2 cm cubes, and brown for 5 minutes.
  - Off the heat, stir in the paprika, caraway and crushed garlic. Add the chopped tomatoes, salt and 1.3 litres water, cover and simmer for 70 minutes.
  - Dice the potatoes, peppers, carrots and parsnip, add them and simmer for 25 minutes, until the beef yields to a spoon.
illustration: { layout: soup, blended: [onion, tomato] }
