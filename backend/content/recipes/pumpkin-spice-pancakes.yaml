title: Pumpkin spice pancakes
mealType: breakfast
cuisine: American
prepMinutes: 35
servings: 2
ingredients:
  pumpkin: 200 g
  gluten-free oats: 80 g
  egg: 2
  semi-skimmed milk: 50 ml
  low-fat Greek yogurt: 100 g
  pumpkin seeds: 15 g
  mixed spice: 1.5 tsp
  bicarbonate of soda: 0.25 tsp
  rapeseed oil: 2 tsp
  maple syrup: 2 tsp
steps:
  - Peel and dice the pumpkin, steam for 12 minutes, until soft, and cool for 5 minutes.
  - Blend with the oats, eggs, milk, mixed spice, bicarbonate of soda and a third of the yogurt until smooth.
  - Brush a non-stick pan with the oil. Cook heaped tablespoonfuls over a medium-low heat for 3 minutes a side, until springy.
  - Serve with the remaining yogurt, the pumpkin seeds and the syrup.
illustration: { layout: pancakes, blended: [pumpkin, gluten-free oats, egg, semi-skimmed milk] }
