title: Beef rouladen with red cabbage
mealType: dinner
cuisine: German
prepMinutes: 120
servings: 4
ingredients:
  lean beef steak: 560 g
  red cabbage: 600 g
  potatoes: 500 g
  onion: 2
  apple: 1
  gherkins: 60 g
  Dijon mustard: 4 tsp
  reduced-salt beef stock: 300 ml
  tomato purée: 1 tbsp
  cider vinegar: 2 tbsp
  ground cloves: 0.125 tsp
  rapeseed oil: 2 tbsp
steps:
  - Bat the beef into thin slices and spread with the mustard. Top with gherkin strips and a little sliced onion, roll up and secure with cocktail sticks.
  - Brown in the oil over a high heat. Add the remaining onion, the purée, stock and 150 ml water, cover and simmer gently for 90 minutes.
  - Meanwhile, cook the shredded cabbage, grated apple, vinegar, cloves and 150 ml water, covered, over a low heat for 45 minutes. Boil the quartered potatoes for 18 minutes.
  - Lift out the rolls and remove the sticks. Blend the onions and juices into a gravy and pour over.
illustration: { layout: plate, blended: [] }
