title: Celeriac rösti with a fried egg
mealType: breakfast
cuisine: Swiss
prepMinutes: 35
servings: 2
ingredients:
  celeriac: 300 g
  potatoes: 120 g
  egg: 3
  gram flour: 20 g
  watercress: 40 g
  rapeseed oil: 1 tbsp
  ground nutmeg: 0.125 tsp
  salt: 0.125 tsp
  black pepper: 0.25 tsp
steps:
  - Peel the celeriac and coarsely grate it with the potatoes. Squeeze hard in a tea towel.
  - Mix with the gram flour, nutmeg, salt, pepper and a third of the eggs, beaten.
  - Heat most of the oil in a large non-stick pan over a medium-low heat. Press in flat mounds and fry for 8 minutes a side, until crisp and tender.
  - Fry the other eggs in the remaining oil for 3 minutes and serve on top, with the watercress.
illustration: { layout: patties, blended: [celeriac, potatoes, gram flour, egg] }
