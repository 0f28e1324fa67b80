title: Shirazi salad with kidney beans
mealType: lunch
cuisine: Persian
prepMinutes: 15
servings: 2
ingredients:
  tinned kidney beans (drained): 320 g
  cucumber: 1
  tomato: 3
  red onion: 0.5
  sunflower seeds: 15 g
  lime: 2
  dried mint: 2 tsp
  olive oil: 5 tsp
  salt: 0.125 tsp
  black pepper: 0.25 tsp
steps:
  - Cut the cucumber, tomatoes and onion into tiny, even dice, scraping all the juices into the bowl.
  - Rub the mint between your palms over the top. Add the lime juice, oil, salt and pepper.
  - Stir in the well-rinsed beans and leave for 5 minutes for the flavours to mingle.
  - Sprinkle with the sunflower seeds and serve in bowls, with spoons for the tangy juice.
illustration: { layout: salad, blended: [] }
