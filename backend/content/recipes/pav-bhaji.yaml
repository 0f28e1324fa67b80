title: Pav bhaji
mealType: lunch
cuisine: Indian
prepMinutes: 40
servings: 2
ingredients:
  cauliflower: 280 g
  potatoes: 100 g
  frozen peas: 120 g
  green pepper: 1
  red onion: 1
  tinned chopped tomatoes: 250 g
  slice of wholemeal bread: 3
  garlic clove: 3
  garam masala: 1 tbsp
  paprika: 2 tsp
  butter: 10 g
  rapeseed oil: 2 tsp
  lemon: 0.5
  salt: 0.125 tsp
steps:
  - Boil the chopped cauliflower and potatoes for 12 minutes until very soft, adding the peas for the last 3. Drain.
  - Meanwhile, finely chop the pepper, garlic and onion, saving a little onion. Fry in the oil over a medium heat for 8 minutes, then add the spices, salt and tomatoes for 5.
  - Add the boiled vegetables and 150 ml water. Mash well and simmer for 10 minutes.
  - Pan-toast the bread in the butter. Serve with the bhaji, topped with the reserved onion and lemon juice.
illustration: { layout: stew, blended: [cauliflower, potatoes, tinned chopped tomatoes] }
