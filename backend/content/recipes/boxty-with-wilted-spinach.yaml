title: Boxty with wilted spinach
mealType: breakfast
cuisine: Irish
prepMinutes: 40
servings: 2
ingredients:
  potatoes: 280 g
  wholemeal flour: 40 g
  buttermilk: 90 ml
  egg: 2
  spinach: 200 g
  spring onion: 3
  rapeseed oil: 1 tbsp
  bicarbonate of soda: 0.125 tsp
  salt: 0.125 tsp
  black pepper: 0.25 tsp
steps:
  - Dice half the potatoes, boil for 12 minutes and mash. Grate the rest and wring dry in a tea towel.
  - Mix both with the flour, bicarbonate of soda, salt, eggs, buttermilk and sliced spring onions.
  - Fry large spoonfuls in the oil over a medium heat, flattening them a little, for 4 minutes on each side, until golden and cooked through.
  - Wilt the spinach in the same pan with the pepper and pile on top.
illustration: { layout: pancakes, blended: [potatoes, wholemeal flour, buttermilk, egg] }
