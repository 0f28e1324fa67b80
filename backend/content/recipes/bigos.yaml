title: Bigos
mealType: dinner
cuisine: Polish
prepMinutes: 110
servings: 4
ingredients:
  lean pork loin steaks: 350 g
  lean stewing beef: 250 g
  white cabbage: 650 g
  sauerkraut: 200 g
  onion: 2
  prunes: 60 g
  dried porcini mushrooms: 15 g
  red wine: 125 ml
  tomato purée: 2 tbsp
  smoked paprika: 2 tsp
  ground allspice: 0.5 tsp
  bay leaf: 2
  rapeseed oil: 2 tbsp
steps:
  - Soak the porcini in 400 ml hot water. Cube the pork and beef and brown in the oil in a casserole over a high heat, then add the sliced onions for 5 minutes.
  - Stir in the purée, paprika, allspice, bay and wine.
  - Add the shredded cabbage, rinsed sauerkraut, chopped prunes and the porcini with their strained liquid.
  - Cover and simmer gently for 90 minutes, stirring now and then, until the meat is tender and the cabbage is brown and almost dry.
illustration: { layout: stew, blended: [] }
