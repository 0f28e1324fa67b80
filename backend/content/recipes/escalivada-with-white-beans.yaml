title: Escalivada with white beans
mealType: lunch
cuisine: Spanish
prepMinutes: 65
servings: 2
ingredients:
  aubergine: 1
  red pepper: 2
  onion: 1
  tinned haricot beans (drained): 240 g
  garlic clove: 1
  fresh parsley: 10 g
  olive oil: 2 tbsp
  red wine vinegar: 1 tbsp
  salt: 0.125 tsp
steps:
  - Heat the oven to 220 °C (200 °C fan). Prick the aubergine and halve the unpeeled onion. Roast with the whole peppers for 45 minutes, turning once, until blackened and collapsing.
  - Cover in a bowl for 10 minutes, then peel, deseed and tear into long strips, saving the juices.
  - Whisk the juices with the oil, vinegar, grated garlic and salt.
  - Warm the rinsed beans in half this dressing for 2 minutes. Serve beside the vegetables with the rest and the chopped parsley.
illustration: { layout: plate, blended: [] }
