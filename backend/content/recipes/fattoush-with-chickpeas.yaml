title: Fattoush with chickpeas
mealType: lunch
cuisine: Lebanese
prepMinutes: 15
servings: 2
ingredients:
  tinned chickpeas (drained): 200 g
  wholemeal pitta: 1
  romaine lettuce: 150 g
  tomato: 2
  cucumber: 0.5
  radishes: 80 g
  fresh mint: 15 g
  sumac: 2 tsp
  pomegranate molasses: 1 tsp
  lemon: 1
  garlic clove: 0.5
  olive oil: 2 tbsp
steps:
  - Heat the grill to medium. Split the pitta, brush with a little oil and grill for 2 minutes a side until brittle.
  - Whisk the remaining oil with the lemon juice, molasses, crushed garlic and half the sumac.
  - Cut the lettuce, tomatoes, cucumber and radishes into chunky pieces. Toss with the rinsed chickpeas, mint leaves and dressing.
  - Shatter the pitta over the top, toss once more and dust with the remaining sumac.
illustration: { layout: salad, blended: [] }
