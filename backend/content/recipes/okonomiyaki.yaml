title: Okonomiyaki
mealType: lunch
cuisine: Japanese
prepMinutes: 20
servings: 2
ingredients:
  white cabbage: 320 g
  egg: 3
  wholemeal flour: 85 g
  spring onion: 4
  fresh ginger: 10 g
  nori sheet: 1
  tomato purée: 1 tbsp
  reduced-salt soy sauce: 1 tbsp
  rice vinegar: 1 tsp
  light mayonnaise: 1 tbsp
  rapeseed oil: 2 tsp
steps:
  - Whisk the flour, eggs and grated ginger with 60 ml water. Fold in the very finely shredded cabbage and most of the sliced spring onions.
  - Heat the oil in a wide pan and pat in the mixture in rounds 2 cm thick. Cover and cook over a medium heat for 5–6 minutes a side until browned and set.
  - Stir the tomato purée, soy sauce and vinegar with 1 tbsp water and brush on top.
  - Zigzag with mayonnaise and add the crumbled nori and remaining spring onion.
illustration: { layout: pancakes, blended: [wholemeal flour, egg] }
