title: Broad bean purée with bitter greens
mealType: dinner
cuisine: Italian
prepMinutes: 30
servings: 2
ingredients:
  tinned fava beans (drained): 360 g
  potatoes: 130 g
  head of chicory: 2
  kale: 150 g
  garlic clove: 3
  bay leaf: 1
  chilli flakes: 0.5 tsp
  lemon: 0.5
  olive oil: 2 tbsp
steps:
  - Peel and dice the potatoes. Simmer with the rinsed beans, bay and just enough water to cover for 15 minutes until very soft.
  - Meanwhile, boil the shredded kale and quartered chicory for 4 minutes and drain. Fry the sliced garlic and chilli in half the oil over a medium heat, add the greens and toss for 3 minutes.
  - Remove the bay and blend the beans with the lemon juice and enough of their liquid to make a soft purée.
  - Spread over plates, heap the greens alongside and pour over the remaining oil.
illustration: { layout: plate, blended: [tinned fava beans (drained), potatoes] }
