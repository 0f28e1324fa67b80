title: Staffordshire oatcakes with cheese
mealType: breakfast
cuisine: British
prepMinutes: 85
servings: 2
ingredients:
  porridge oats: 50 g
  wholemeal flour: 50 g
  semi-skimmed milk: 120 ml
  reduced-fat Cheddar: 50 g
  tomato: 2
  spring onion: 2
  dried yeast: 1 tsp
  rapeseed oil: 2 tsp
  salt: 0.125 tsp
steps:
  - Blend the oats to a flour. Whisk with the wholemeal flour, yeast, salt, lukewarm milk and 130 ml warm water. Cover and leave for 1 hour, until bubbly.
  - Lightly oil a frying pan over a medium heat. Swirl in a ladleful of batter and cook for 3 minutes, until dry and full of holes.
  - Flip, then add some grated cheese, sliced tomato and chopped spring onion. Cook for 2 minutes, until melting.
  - Roll up and repeat with the rest.
illustration: { layout: wrap, blended: [porridge oats, wholemeal flour, semi-skimmed milk] }
