title: Mango and mint summer rolls
mealType: snack
cuisine: Vietnamese
prepMinutes: 20
servings: 4
ingredients:
  rice paper wrapper: 4
  mango: 0.75
  avocado: 1
  carrot: 1
  Little Gem lettuce: 1
  fresh mint: 12 g
  lime: 1
  red chilli: 0.5
  maple syrup: 1 tsp
  salt: 0.125 tsp
steps:
  - Cut the mango and carrot into matchsticks, slice the avocado and shred the lettuce.
  - Dip a wrapper in warm water for 5 seconds and lay it on a damp board. Arrange mint leaves across it, add some of each filling, fold in the sides and roll tightly. Repeat.
  - Mix the lime juice, syrup, salt and finely chopped chilli with a spoonful of water. Halve the rolls and serve with the dip.
illustration: { layout: wrap, blended: [] }
