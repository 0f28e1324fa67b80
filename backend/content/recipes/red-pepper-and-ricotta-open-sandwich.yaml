title: Red pepper and ricotta open sandwich
mealType: lunch
cuisine: Everyday
prepMinutes: 20
servings: 2
ingredients:
  slice of rye bread: 4
  red pepper: 2
  ricotta: 120 g
  rocket: 30 g
  pumpkin seeds: 12 g
  garlic clove: 1
  capers: 1 tsp
  balsamic vinegar: 2 tsp
  olive oil: 2 tsp
  black pepper: 0.25 tsp
steps:
  - Cut the red peppers into thin strips. Fry in the oil over a medium-high heat for 10 minutes until soft and blistered.
  - Add the sliced garlic, capers and seeds for 1 minute, then the vinegar, and take off the heat.
  - Beat the ricotta with the black pepper until fluffy. Toast the bread and spread it generously.
  - Top with the rocket and warm peppers, scraping over the pan juices.
illustration: { layout: toast, blended: [ricotta] }
