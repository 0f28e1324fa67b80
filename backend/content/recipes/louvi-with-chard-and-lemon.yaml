title: Louvi with chard and lemon
mealType: lunch
cuisine: Cypriot
prepMinutes: 18
servings: 2
ingredients:
  tinned black-eyed beans (drained): 380 g
  Swiss chard: 180 g
  courgette: 1
  spring onion: 3
  fresh parsley: 10 g
  lemon: 1
  olive oil: 2 tbsp
  black pepper: 0.25 tsp
steps:
  - Slice the chard stalks and cut the courgette into chunks. Simmer in 400 ml water for 5 minutes.
  - Add the shredded chard leaves and rinsed beans and cook for 5 minutes more until everything is very tender.
  - Spoon into bowls with just a little of the cooking water.
  - Beat the oil, lemon juice and pepper together and pour over. Top with the chopped spring onions and parsley and eat warm.
illustration: { layout: stew, blended: [] }
