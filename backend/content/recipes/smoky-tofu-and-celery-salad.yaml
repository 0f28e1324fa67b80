title: Smoky tofu and celery salad
mealType: lunch
cuisine: Chinese
prepMinutes: 20
servings: 2
ingredients:
  firm tofu: 260 g
  celery stick: 5
  carrot: 2
  unsalted peanuts: 25 g
  fresh coriander: 10 g
  garlic clove: 1
  smoked paprika: 1 tsp
  reduced-salt soy sauce: 1 tbsp
  rice vinegar: 1 tbsp
  toasted sesame oil: 2 tsp
  rapeseed oil: 1 tsp
steps:
  - Press the tofu dry, slice into thin slabs and rub with the paprika and half the soy sauce. Fry in the rapeseed oil over a medium heat for 3 minutes a side until firm, then cut into strips.
  - Slice the celery on a long slant and the carrots into matchsticks. Blanch for 1 minute, refresh and dry.
  - Mix the vinegar, sesame oil, crushed garlic and remaining soy sauce.
  - Toss everything together with the peanuts and coriander sprigs.
illustration: { layout: salad, blended: [] }
