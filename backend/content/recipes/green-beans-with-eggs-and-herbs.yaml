title: Green beans with eggs and herbs
mealType: breakfast
cuisine: Georgian
prepMinutes: 30
servings: 2
ingredients:
  green beans: 350 g
  egg: 4
  onion: 1
  garlic clove: 1
  fresh coriander: 15 g
  fresh dill: 10 g
  fresh basil: 10 g
  rapeseed oil: 1 tbsp
  salt: 0.25 tsp
steps:
  - Trim the beans, snap into short lengths and boil for 8 minutes, until properly tender. Drain.
  - Meanwhile, soften the chopped onion in the oil over a medium heat for 8 minutes.
  - Add the beans, crushed garlic, salt and chopped herbs and stir for 3 minutes.
  - Pour over the beaten eggs, poking gaps so they run through. Cover and cook on a low heat for 5 minutes, until set.
illustration: { layout: omelette, blended: [egg] }
