title: Blackened salmon and corn salad
mealType: lunch
cuisine: American
prepMinutes: 18
servings: 2
ingredients:
  salmon fillet: 240 g
  frozen sweetcorn: 200 g
  romaine lettuce: 200 g
  cherry tomatoes: 160 g
  avocado: 0.5
  spring onion: 3
  Cajun seasoning: 1 tbsp
  lime: 1
  rapeseed oil: 2 tsp
  salt: 0.125 tsp
steps:
  - Char the sweetcorn in a dry pan over a high heat for 5 minutes until spotted brown. Tip into a bowl.
  - Brush the salmon with half the oil and press on the seasoning. Fry over a medium heat for 4 minutes a side until dark outside and just opaque within.
  - Add the chopped lettuce, halved tomatoes, diced avocado and sliced spring onions to the corn. Dress with the lime juice, salt and remaining oil.
  - Top with the salmon.
illustration: { layout: salad, blended: [] }
