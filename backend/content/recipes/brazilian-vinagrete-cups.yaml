title: Brazilian vinagrete cups
mealType: snack
cuisine: Brazilian
prepMinutes: 15
servings: 2
ingredients:
  Little Gem lettuce: 1
  tinned black-eyed beans (drained): 100 g
  tomato: 1
  green pepper: 0.5
  onion: 0.25
  olive oil: 2 tsp
  white wine vinegar: 1 tbsp
  fresh parsley: 8 g
  salt: 0.125 tsp
steps:
  - Finely dice the onion, soak it in cold water for 5 minutes to soften its bite and drain.
  - Deseed the tomato and pepper and dice them just as small. Mix with the onion, rinsed beans, oil, vinegar, salt and chopped parsley.
  - Leave for 5 minutes, then spoon into the separated lettuce leaves.
illustration: { layout: lettuce_cups, blended: [] }
