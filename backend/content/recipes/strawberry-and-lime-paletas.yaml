title: Strawberry and lime paletas
mealType: snack
cuisine: Mexican
prepMinutes: 310
servings: 4
ingredients:
  strawberries: 400 g
  banana: 1
  light coconut milk: 140 ml
  lime: 1
  maple syrup: 2 tsp
steps:
  - Hull the strawberries and thinly slice a few. Blend the rest with the banana, coconut milk, syrup and the zest and juice of the lime.
  - Press the slices against the sides of lolly moulds and pour in the purée, leaving a little room at the top.
  - Add sticks and freeze for 5 hours, until solid. Run the moulds under warm water to release.
illustration: { layout: bars, blended: [strawberries, banana, light coconut milk] }
