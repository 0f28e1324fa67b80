title: Chimichurri steak sandwich
mealType: lunch
cuisine: Argentinian
prepMinutes: 18
servings: 2
ingredients:
  slice of wholemeal bread: 4
  lean beef steak: 200 g
  red pepper: 1
  tomato: 1
  rocket: 40 g
  fresh parsley: 25 g
  garlic clove: 1
  dried oregano: 1 tsp
  chilli flakes: 0.25 tsp
  red wine vinegar: 1 tbsp
  olive oil: 4 tsp
  salt: 0.125 tsp
steps:
  - Finely chop the parsley and garlic and stir with the oregano, chilli, vinegar, salt and most of the oil.
  - Rub the steak and quartered pepper with the remaining oil. Griddle over a high heat, giving the steak 2–3 minutes a side and the pepper 8 minutes in all.
  - Rest the meat for 4 minutes while you char the bread on the griddle.
  - Slice the steak thinly and sandwich with the pepper, sliced tomato, rocket and plenty of chimichurri.
illustration: { layout: sandwich, blended: [fresh parsley] }
