title: Mushroom and cabbage pierogi
mealType: dinner
cuisine: Polish
prepMinutes: 80
servings: 4
ingredients:
  wholemeal flour: 260 g
  chestnut mushrooms: 400 g
  white cabbage: 250 g
  sauerkraut: 150 g
  onion: 2
  dried porcini mushrooms: 10 g
  low-fat Greek yogurt: 240 g
  rapeseed oil: 3 tbsp
  salt: 0.25 tsp
  black pepper: 0.75 tsp
steps:
  - Knead the flour, salt, a third of the oil and about 160 ml hot water until smooth. Cover and rest for 30 minutes. Soak the porcini in hot water.
  - Fry the diced onions in the remaining oil over a medium heat until golden and set half aside. Add the finely chopped mushrooms, porcini, cabbage, sauerkraut and pepper and cook for 15 minutes until dry.
  - Roll the dough 2 mm thick and cut 8 cm rounds. Fill, fold and pinch shut.
  - Simmer in batches for 4 minutes after they float. Serve with the reserved onions and the yogurt.
illustration: { layout: meatballs, blended: [wholemeal flour] }
