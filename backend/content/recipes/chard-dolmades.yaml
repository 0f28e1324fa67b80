title: Chard dolmades
mealType: snack
cuisine: Greek
prepMinutes: 90
servings: 6
ingredients:
  Swiss chard: 400 g
  short-grain brown rice: 100 g
  onion: 1
  olive oil: 3 tbsp
  lemon: 1.5
  fresh dill: 15 g
  fresh mint: 10 g
  black pepper: 0.25 tsp
  salt: 0.25 tsp
steps:
  - Boil the rice for 20 minutes and drain. Cut the stalks from the chard and blanch the leaves for 30 seconds.
  - Finely chop the onion and stalks and soften in half the oil over a medium heat for 8 minutes. Mix with the rice, chopped herbs, salt and pepper.
  - Cut the leaves into palm-sized pieces and roll each around a spoonful of filling, tucking in the sides.
  - Pack into a pan with the lemon juice, remaining oil and water to barely cover. Weight with a plate and simmer for 35 minutes, until tender. Eat warm, or chill within an hour and eat by the next day.
illustration: { layout: snack_plate, blended: [] }
