title: Smoked haddock kedgeree
mealType: breakfast
cuisine: British
prepMinutes: 40
servings: 2
ingredients:
  smoked haddock: 120 g
  brown basmati rice: 80 g
  egg: 2
  frozen peas: 120 g
  onion: 0.5
  rapeseed oil: 2 tsp
  curry powder: 2 tsp
  fresh parsley: 10 g
  lemon: 0.5
steps:
  - Soften the chopped onion in the oil over a medium heat for 5 minutes. Stir in the curry powder and rice, add 220 ml water, cover and simmer for 20 minutes.
  - Lay the haddock and peas on top, cover again and cook for 7 minutes, until the fish flakes and the rice is tender.
  - Meanwhile, boil the eggs for 8 minutes, then peel and quarter them.
  - Skin the fish and fork it through with the chopped parsley and lemon juice. Top with the eggs.
illustration: { layout: pilaf, blended: [] }
