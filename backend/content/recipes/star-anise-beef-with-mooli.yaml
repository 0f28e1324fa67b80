title: Star anise beef with mooli
mealType: dinner
cuisine: Chinese
prepMinutes: 140
servings: 4
ingredients:
  lean stewing beef: 600 g
  mooli: 600 g
  carrot: 3
  fresh ginger: 30 g
  garlic clove: 4
  spring onion: 4
  star anise: 3
  reduced-salt soy sauce: 2.5 tbsp
  hoisin sauce: 1 tbsp
  Shaoxing wine: 3 tbsp
  rapeseed oil: 1 tbsp
  wholewheat noodles: 180 g
steps:
  - Cut the beef into large chunks and brown in the oil in a casserole over a high heat for 8 minutes.
  - Slice the ginger, bruise the garlic and add with the star anise and hoisin. Stir for 1 minute, then add the wine, soy sauce and 800 ml water. Cover and simmer gently for 80 minutes.
  - Peel the mooli and carrots, cut into chunks and add. Cook for 40 minutes, half covered, until the beef yields and the mooli is translucent. Remove the anise.
  - Boil the noodles for 5 minutes, drain and ladle the stew over, with sliced spring onions.
illustration: { layout: stew, blended: [] }
