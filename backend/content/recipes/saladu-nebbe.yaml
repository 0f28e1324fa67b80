title: Saladu ñebbe
mealType: lunch
cuisine: Senegalese
prepMinutes: 20
servings: 2
ingredients:
  tinned black-eyed beans (drained): 360 g
  red pepper: 1
  cucumber: 0.5
  tomato: 1
  spring onion: 5
  Scotch bonnet chilli: 0.25
  fresh parsley: 25 g
  lime: 2
  rapeseed oil: 2 tbsp
  salt: 0.125 tsp
steps:
  - Deseed and mince the chilli, washing your hands afterwards. Whisk it with the lime juice, salt, oil and chopped parsley.
  - Cut the pepper, deseeded cucumber and tomato into bean-sized dice and slice the spring onions.
  - Rinse the beans, shake them dry and stir into the dressing with the vegetables.
  - Leave for 10 minutes so that the beans take up the lime and chilli, then stir again and serve.
illustration: { layout: salad, blended: [] }
