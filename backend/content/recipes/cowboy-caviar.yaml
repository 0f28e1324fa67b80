title: Cowboy caviar
mealType: snack
cuisine: American
prepMinutes: 15
servings: 4
ingredients:
  tinned black-eyed beans (drained): 240 g
  tinned sweetcorn (drained): 80 g
  tomato: 1
  green pepper: 1
  avocado: 0.5
  red onion: 0.5
  jalapeño: 1
  lime: 1
  olive oil: 1 tbsp
  ground cumin: 0.5 tsp
  fresh coriander: 10 g
steps:
  - Finely chop the onion and jalapeño and leave them in the lime juice for 5 minutes to mellow.
  - Dice the tomato, pepper and avocado to about the size of the beans. Rinse the beans and drain well.
  - Whisk the oil and cumin into the onion, then fold in the beans, sweetcorn, diced vegetables and chopped coriander. Eat with a spoon from small bowls.
illustration: { layout: salad, blended: [] }
