title: Escalivada
mealType: snack
cuisine: Spanish
prepMinutes: 60
servings: 4
ingredients:
  red pepper: 2
  aubergine: 1
  red onion: 2
  olive oil: 2 tbsp
  red wine vinegar: 2 tsp
  garlic clove: 1
  fresh parsley: 5 g
  salt: 0.25 tsp
steps:
  - Heat the oven to 220 °C (200 °C fan). Prick the aubergine and halve the unpeeled onions. Roast with the whole peppers for 40 minutes, turning once, until charred and soft.
  - Cover for 10 minutes, then peel everything, deseed the peppers and tear into long strips, saving the juices.
  - Whisk the juices with the oil, vinegar, crushed garlic and salt. Pour over the vegetables and scatter with the chopped parsley.
illustration: { layout: snack_plate, blended: [] }
