title: Charred broccoli and lentil salad
mealType: lunch
cuisine: Everyday
prepMinutes: 18
servings: 2
ingredients:
  broccoli: 350 g
  tinned green lentils (drained): 280 g
  sun-dried tomatoes in oil (drained): 30 g
  sunflower seeds: 20 g
  red chilli: 1
  garlic clove: 2
  lemon: 1
  olive oil: 4 tsp
  salt: 0.125 tsp
steps:
  - Slice the broccoli into flat-sided florets and toss with half the oil. Sear in a heavy pan over a high heat for 3 minutes a side, then add 3 tbsp water and cover for 2 minutes. Tip into a bowl.
  - Lower the heat and fry the sliced garlic, chilli and seeds in the remaining oil for 2 minutes.
  - Stir in the rinsed lentils and chopped tomatoes until warm.
  - Toss with the broccoli, salt, lemon zest and juice.
illustration: { layout: salad, blended: [] }
