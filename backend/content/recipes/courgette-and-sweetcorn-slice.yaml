title: Courgette and sweetcorn slice
mealType: lunch
cuisine: Australian
prepMinutes: 55
servings: 2
ingredients:
  courgette: 2
  frozen sweetcorn: 130 g
  egg: 3
  wholemeal flour: 60 g
  carrot: 1
  spring onion: 4
  reduced-fat Cheddar: 35 g
  cherry tomatoes: 100 g
  baking powder: 0.75 tsp
  olive oil: 2 tsp
  black pepper: 0.25 tsp
steps:
  - Heat the oven to 180 °C (160 °C fan) and line a small baking tin. Grate the courgettes and carrot and squeeze out all the liquid you can.
  - Beat the eggs and oil with the flour, baking powder and pepper. Stir in the grated vegetables, sweetcorn, sliced spring onions and most of the grated cheese.
  - Spread in the tin and top with the halved tomatoes and remaining cheese.
  - Bake for 35 minutes until golden and firm. Rest for 5 minutes, then cut into squares.
illustration: { layout: gratin, blended: [egg, wholemeal flour] }
