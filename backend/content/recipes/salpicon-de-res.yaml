title: Salpicón de res
mealType: lunch
cuisine: Mexican
prepMinutes: 20
servings: 2
ingredients:
  lean beef steak: 220 g
  romaine lettuce: 160 g
  radishes: 100 g
  tomato: 2
  avocado: 0.5
  red onion: 0.5
  jalapeño: 1
  corn tortilla: 3
  lime: 2
  dried oregano: 1 tsp
  olive oil: 1 tbsp
  salt: 0.25 tsp
steps:
  - Rub the steak with a little of the oil and sear over a high heat for 3 minutes a side. Rest for 5 minutes, then cut into very fine shreds.
  - Meanwhile, steep the thinly sliced onion and jalapeño in the lime juice with the oregano, salt and remaining oil.
  - Toss in the beef, then the shredded lettuce, sliced radishes and diced tomatoes and avocado.
  - Crisp the tortillas in the dry pan for 2 minutes a side and pile the salad on top.
illustration: { layout: salad, blended: [] }
