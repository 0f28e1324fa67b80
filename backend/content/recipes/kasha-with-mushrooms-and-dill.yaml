title: Kasha with mushrooms and dill
mealType: lunch
cuisine: Polish
prepMinutes: 20
servings: 2
ingredients:
  buckwheat: 120 g
  chestnut mushrooms: 350 g
  onion: 1
  dried porcini mushrooms: 6 g
  sauerkraut: 60 g
  sunflower seeds: 20 g
  fresh dill: 15 g
  rapeseed oil: 4 tsp
  salt: 0.25 tsp
  black pepper: 0.25 tsp
steps:
  - Toast the buckwheat in a dry saucepan over a medium heat for 2 minutes. Crumble in the porcini, add the salt and 280 ml boiling water, cover and cook on low for 13 minutes.
  - Meanwhile, fry the chopped onion and sliced mushrooms in the oil over a high heat for 10 minutes until well browned. Add the seeds for the last 2.
  - Fork the buckwheat into the mushrooms with the pepper and chopped dill.
  - Serve with the sauerkraut on top.
illustration: { layout: pilaf, blended: [] }
