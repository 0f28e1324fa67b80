title: Millet and pumpkin porridge
mealType: breakfast
cuisine: Chinese
prepMinutes: 40
servings: 2
ingredients:
  millet: 85 g
  pumpkin: 300 g
  pumpkin seeds: 30 g
  sesame seeds: 15 g
  dates: 10 g
  fresh ginger: 5 g
steps:
  - Peel the pumpkin and cut it into 2 cm cubes. Rinse the millet, grate the ginger and slice the dates thinly.
  - Bring 800 ml water to the boil, add all four and simmer, partly covered, for 30 minutes, stirring now and then.
  - Toast the pumpkin seeds and sesame seeds in a dry pan over a medium heat for 2 minutes.
  - Crush the pumpkin into the millet until golden and soupy, and serve topped with the seeds.
illustration: { layout: porridge, blended: [millet, pumpkin] }
