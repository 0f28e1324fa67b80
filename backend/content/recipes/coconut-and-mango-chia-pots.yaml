title: Coconut and mango chia pots
mealType: breakfast
cuisine: Everyday
prepMinutes: 250
servings: 2
ingredients:
  chia seeds: 55 g
  light coconut milk: 140 ml
  mango: 1
  hemp seeds: 20 g
  lime: 0.5
  vanilla extract: 1 tsp
steps:
  - Whisk the chia seeds and vanilla with the coconut milk and 180 ml water. Wait 5 minutes and whisk again to break up any clumps.
  - Divide between jars, cover and chill for at least 4 hours, until set.
  - Peel and dice the mango and toss it with the lime zest and juice.
  - Spoon over the pots and sprinkle with the hemp seeds.
illustration: { layout: yogurt_bowl, blended: [chia seeds, light coconut milk] }
