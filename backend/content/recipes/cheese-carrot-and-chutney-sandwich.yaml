title: Cheese, carrot and chutney sandwich
mealType: lunch
cuisine: British
prepMinutes: 20
servings: 2
ingredients:
  slice of wholemeal bread: 4
  reduced-fat Cheddar: 70 g
  carrot: 2
  apple: 1
  shallot: 1
  raisins: 15 g
  sunflower seeds: 15 g
  mixed salad leaves: 40 g
  cider vinegar: 2 tbsp
  ground ginger: 0.25 tsp
steps:
  - For the chutney, grate the apple and finely chop the shallot. Simmer with the raisins, vinegar, ginger and 50 ml water over a medium heat for 10 minutes until thick. Spread on a plate to cool.
  - Coarsely grate the carrots and cheese and toss with the seeds.
  - Spread the chutney on the bread. Pack half the slices with the cheese mixture and leaves, close and press firmly before cutting.
illustration: { layout: sandwich, blended: [apple, raisins] }
