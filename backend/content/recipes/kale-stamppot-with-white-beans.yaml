title: Kale stamppot with white beans
mealType: dinner
cuisine: Dutch
prepMinutes: 35
servings: 2
ingredients:
  potatoes: 260 g
  kale: 220 g
  tinned cannellini beans (drained): 200 g
  onion: 1
  egg: 2
  semi-skimmed milk: 60 ml
  wholegrain mustard: 2 tsp
  smoked paprika: 0.5 tsp
  ground nutmeg: 0.25 tsp
  rapeseed oil: 4 tsp
steps:
  - Peel and cube the potatoes and boil for 8 minutes. Pile the finely chopped kale and the beans on top, cover and cook for 8 minutes more.
  - Meanwhile, fry the sliced onion in most of the oil over a medium heat for 15 minutes until brown, then add the paprika. Push aside and fry the eggs in the remaining oil until the whites set.
  - Drain the vegetables and mash coarsely with the milk, mustard and nutmeg.
  - Make a hollow in each mound for the onions and top with the eggs.
illustration: { layout: plate, blended: [potatoes, tinned cannellini beans (drained)] }
