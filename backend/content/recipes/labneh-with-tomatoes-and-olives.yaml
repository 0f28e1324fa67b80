title: Labneh with tomatoes and olives
mealType: breakfast
cuisine: Lebanese
prepMinutes: 20
servings: 2
ingredients:
  low-fat Greek yogurt: 350 g
  cherry tomatoes: 200 g
  black olives: 30 g
  wholemeal pitta: 1
  cucumber: 0.5
  olive oil: 1 tbsp
  za'atar: 2 tsp
  salt: 0.125 tsp
steps:
  - Stir the salt into the yogurt and spread it on a folded clean tea towel. Cover with another fold, press gently and leave for 15 minutes to thicken.
  - Meanwhile, quarter the tomatoes, slice the olives and cut the cucumber into sticks. Toast the pitta and cut into wedges.
  - Scrape the labneh on to plates and swirl a hollow in it.
  - Fill with the tomatoes, olives, oil and za'atar, and scoop with the pitta and cucumber.
illustration: { layout: dip, blended: [low-fat Greek yogurt] }
