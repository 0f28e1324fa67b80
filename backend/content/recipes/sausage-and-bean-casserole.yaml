title: Sausage and bean casserole
mealType: dinner
cuisine: British
prepMinutes: 50
servings: 4
ingredients:
  lean pork mince: 450 g
  tinned haricot beans (drained): 480 g
  tinned chopped tomatoes: 800 g
  onion: 1
  carrot: 2
  red pepper: 1
  gluten-free oats: 25 g
  dried sage: 2 tsp
  fennel seeds: 1 tsp
  smoked paprika: 2 tsp
  rapeseed oil: 2 tbsp
  salt: 0.25 tsp
  black pepper: 0.5 tsp
steps:
  - Work the pork with the oats, sage, crushed fennel seeds, salt and black pepper until tacky. Shape into short, fat sausages.
  - Brown in the oil in a casserole over a medium-high heat for 6 minutes and lift out.
  - Soften the chopped onion, carrots and red pepper in the pan for 7 minutes. Add the paprika, tomatoes, beans and 100 ml water.
  - Return the sausages and simmer, half covered, for 25 minutes until cooked through and the sauce is thick.
illustration: { layout: stew, blended: [tinned chopped tomatoes] }
