title: Quinoa-stuffed butternut squash
mealType: dinner
cuisine: American
prepMinutes: 65
servings: 4
ingredients:
  butternut squash: 1000 g
  quinoa: 120 g
  kale: 150 g
  pecans: 60 g
  soft goat's cheese: 80 g
  red onion: 1
  celery stick: 2
  dried sage: 2 tsp
  cider vinegar: 1 tbsp
  olive oil: 2 tbsp
  salt: 0.375 tsp
steps:
  - Heat the oven to 200 °C (180 °C fan). Halve and deseed small squashes, score the flesh and rub with half the oil. Roast cut side down for 40 minutes until tender.
  - Meanwhile, boil the rinsed quinoa for 14 minutes and drain. Soften the diced onion and celery in the remaining oil over a medium heat for 5 minutes, then add the sage and shredded kale for 4 minutes.
  - Scoop out some squash to widen the hollows and mix it with the quinoa, vegetables, chopped pecans, vinegar and salt.
  - Pile back in, dot with the cheese and bake for 12 minutes.
illustration: { layout: stuffed, blended: [] }
