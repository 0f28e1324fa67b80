title: Lomo saltado
mealType: dinner
cuisine: Peruvian
prepMinutes: 20
servings: 2
ingredients:
  lean beef steak: 280 g
  new potatoes: 320 g
  red onion: 1.5
  tomato: 2
  red pepper: 1
  red chilli: 1
  garlic clove: 2
  reduced-salt soy sauce: 4 tsp
  red wine vinegar: 1 tbsp
  ground cumin: 0.5 tsp
  fresh coriander: 10 g
  rapeseed oil: 1 tbsp
steps:
  - Cut the potatoes into thin chips, boil for 5 minutes and drain. Fry in half the oil over a high heat for 7 minutes until golden.
  - Meanwhile, cut the beef and pepper into strips and the onions and tomatoes into wedges. Slice the chilli and garlic.
  - Dust the beef with the cumin, sear in the remaining oil in a smoking wok for 2 minutes and lift out. Stir-fry the onions, pepper, chilli and garlic for 2 minutes.
  - Add the tomatoes, soy sauce, vinegar and beef for 1 minute, then toss with the potatoes and chopped coriander.
illustration: { layout: stir_fry, blended: [] }
