title: Steak and mushroom pot pie
mealType: dinner
cuisine: British
prepMinutes: 150
servings: 4
ingredients:
  lean stewing beef: 500 g
  chestnut mushrooms: 300 g
  onion: 2
  carrot: 3
  wholemeal flour: 150 g
  Savoy cabbage: 350 g
  reduced-salt beef stock: 400 ml
  Worcestershire sauce: 1 tbsp
  dried thyme: 1 tsp
  rapeseed oil: 3 tbsp
  black pepper: 0.5 tsp
steps:
  - Cube the beef and toss with the pepper and a spoonful of the flour. Brown in a third of the oil over a high heat, then add the chopped onions, carrots and quartered mushrooms for 5 minutes.
  - Add the stock, thyme and Worcestershire sauce. Cover and simmer gently for 90 minutes until tender.
  - Heat the oven to 200 °C (180 °C fan). Bind the remaining flour and oil with cold water and roll thinly.
  - Spoon the stew into small pie dishes, cover with pastry, slit and bake for 25 minutes until crisp. Serve with the cabbage, shredded and steamed for 4 minutes.
illustration: { layout: gratin, blended: [wholemeal flour] }
