title: Toad in the hole
mealType: dinner
cuisine: British
prepMinutes: 55
servings: 4
ingredients:
  lean pork mince: 400 g
  wholemeal flour: 140 g
  egg: 3
  semi-skimmed milk: 250 ml
  red onion: 2
  green beans: 500 g
  dried sage: 2 tsp
  ground allspice: 0.25 tsp
  Dijon mustard: 2 tsp
  rapeseed oil: 2 tbsp
  salt: 0.375 tsp
  black pepper: 0.5 tsp
steps:
  - Heat the oven to 220 °C (200 °C fan). Whisk the flour, eggs, milk and mustard to a smooth batter and leave to stand.
  - Knead the pork with the sage, allspice, salt and pepper and shape into fat sausages. Roast in a metal tin with the oil and the onions, cut into thin wedges, for 12 minutes.
  - Quickly pour the batter into the sizzling tin. Bake for 25 minutes without opening the door, until puffed and deep brown and the sausages are cooked through.
  - Boil the trimmed beans for 5 minutes and serve alongside.
illustration: { layout: gratin, blended: [wholemeal flour, egg, semi-skimmed milk] }
