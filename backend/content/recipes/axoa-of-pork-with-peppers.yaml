title: Axoa of pork with peppers
mealType: dinner
cuisine: French
prepMinutes: 20
servings: 2
ingredients:
  lean pork mince: 280 g
  green pepper: 2
  red pepper: 1
  onion: 1
  new potatoes: 280 g
  dry white wine: 60 ml
  garlic clove: 2
  paprika: 2 tsp
  cayenne pepper: 0.125 tsp
  dried thyme: 0.5 tsp
  olive oil: 4 tsp
  salt: 0.25 tsp
steps:
  - Quarter the potatoes and boil for 12 minutes.
  - Meanwhile, dice the peppers and onion small and fry in the oil over a high heat for 4 minutes. Add the pork and chopped garlic and cook for 4 minutes, leaving the meat in small lumps.
  - Stir in the paprika, cayenne, thyme, salt, wine and a splash of water. Cover and simmer for 6 minutes until the pork is cooked through and still juicy.
  - Spoon over the drained potatoes.
illustration: { layout: stew, blended: [] }
