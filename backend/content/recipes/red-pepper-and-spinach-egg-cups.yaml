title: Red pepper and spinach egg cups
mealType: breakfast
cuisine: Everyday
prepMinutes: 35
servings: 2
ingredients:
  egg: 5
  red pepper: 1
  spinach: 80 g
  low-fat cottage cheese: 100 g
  spring onion: 2
  gram flour: 20 g
  olive oil: 2 tsp
  smoked paprika: 0.5 tsp
  black pepper: 0.25 tsp
steps:
  - Heat the oven to 180 °C (160 °C fan). Use half the oil to grease three holes of a muffin tin per person.
  - Dice the red pepper and spring onions and fry in the remaining oil over a medium heat for 4 minutes. Add the chopped spinach and cook until dry.
  - Whisk the eggs with the gram flour, cottage cheese, paprika and black pepper, then stir in the vegetables.
  - Pour into the tin and bake for 20 minutes, until risen and firm.
illustration: { layout: muffins, blended: [egg, low-fat cottage cheese] }
