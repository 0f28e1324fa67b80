title: Soba and edamame salad
mealType: lunch
cuisine: Japanese
prepMinutes: 15
servings: 2
ingredients:
  soba noodles: 90 g
  frozen edamame beans: 200 g
  mangetout: 100 g
  radishes: 80 g
  spring onion: 2
  sesame seeds: 15 g
  fresh ginger: 10 g
  miso paste: 1.5 tsp
  rice vinegar: 4 tsp
  mirin: 2 tsp
  toasted sesame oil: 2 tsp
steps:
  - Boil the soba and edamame for 5 minutes, adding the sliced mangetout for the last minute. Rinse under cold water, rubbing the noodles to remove the starch, and drain.
  - Toast the sesame seeds in a dry pan over a medium heat for 2 minutes and crush lightly.
  - Mix them with the miso, vinegar, mirin, oil, grated ginger and 1 tbsp water.
  - Toss with the noodles and top with finely sliced radishes and spring onions.
illustration: { layout: noodles, blended: [] }
