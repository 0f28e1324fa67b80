title: Sweet potato and quinoa bowl
mealType: lunch
cuisine: Everyday
prepMinutes: 35
servings: 2
ingredients:
  sweet potatoes: 260 g
  quinoa: 70 g
  broccoli: 220 g
  red cabbage: 100 g
  tahini: 30 g
  pumpkin seeds: 15 g
  lemon: 1
  smoked paprika: 1 tsp
  olive oil: 2 tsp
  salt: 0.25 tsp
steps:
  - Heat the oven to 210 °C (190 °C fan). Cube the unpeeled sweet potatoes, toss with the oil, paprika and half the salt and roast for 25 minutes, adding the broccoli florets for the last 12.
  - Meanwhile, simmer the rinsed quinoa for 12 minutes and drain.
  - Shred the cabbage and rub with half the lemon juice. Whisk the rest with the tahini, remaining salt and 3 tbsp water.
  - Arrange everything in bowls, drizzle with the sauce and sprinkle with the seeds.
illustration: { layout: grain_bowl, blended: [tahini] }
