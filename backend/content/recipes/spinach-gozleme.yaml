title: Spinach gözleme
mealType: breakfast
cuisine: Turkish
prepMinutes: 45
servings: 2
ingredients:
  wholemeal flour: 100 g
  low-fat natural yogurt: 80 g
  spinach: 200 g
  feta: 50 g
  spring onion: 3
  olive oil: 2 tsp
  dried mint: 1 tsp
  chilli flakes: 0.25 tsp
  lemon: 0.5
steps:
  - Set aside a spoonful of flour. Knead the rest with the yogurt and a little water for 4 minutes, until smooth. Cover for 20 minutes.
  - Wilt the spinach, squeeze dry and chop. Mix with the crumbled feta, sliced spring onions, mint and chilli flakes.
  - Roll one piece of dough per person very thinly on the reserved flour. Cover half with filling, fold and seal.
  - Brush with the oil and fry over a medium heat for 3 minutes a side. Serve with lemon.
illustration: { layout: flatbread, blended: [wholemeal flour, low-fat natural yogurt] }
