title: Courgette and mint frittata
mealType: lunch
cuisine: Italian
prepMinutes: 20
servings: 2
ingredients:
  egg: 5
  courgette: 2
  frozen peas: 160 g
  ricotta: 40 g
  spring onion: 4
  fresh mint: 10 g
  rocket: 50 g
  lemon: 0.5
  olive oil: 1 tbsp
  salt: 0.25 tsp
steps:
  - Heat the grill to high. Slice the courgettes into thin coins and fry in the oil in an ovenproof pan over a high heat for 6 minutes until golden.
  - Add the peas and sliced spring onions for 2 minutes.
  - Beat the eggs with the salt, chopped mint and grated lemon zest. Pour in, dot with ricotta and cook over a low heat for 4 minutes.
  - Grill for 3 minutes until set. Serve in wedges with the rocket, tossed in the lemon juice.
illustration: { layout: omelette, blended: [egg] }
