title: Cheese, onion and swede pasties
mealType: lunch
cuisine: British
prepMinutes: 75
servings: 4
ingredients:
  wholemeal flour: 220 g
  swede: 350 g
  onion: 1
  reduced-fat Cheddar: 100 g
  low-fat Greek yogurt: 100 g
  egg: 1
  watercress: 100 g
  Dijon mustard: 2 tsp
  rapeseed oil: 3 tbsp
  salt: 0.25 tsp
  black pepper: 1 tsp
steps:
  - Mix the flour, salt, oil and yogurt with enough cold water for a pliable dough. Cover and rest for 20 minutes. Heat the oven to 190 °C (170 °C fan).
  - Cut the peeled swede and onion into 1 cm dice, boil for 7 minutes and drain well. Cool, then mix with the grated cheese, mustard and pepper.
  - Roll the dough into an 18 cm round for each person. Fill, fold, crimp and brush with the beaten egg.
  - Bake for 35 minutes until well browned and serve with the watercress.
illustration: { layout: stuffed, blended: [wholemeal flour] }
