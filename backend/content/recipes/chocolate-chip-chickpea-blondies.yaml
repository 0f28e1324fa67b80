title: Chocolate chip chickpea blondies
mealType: snack
cuisine: American
prepMinutes: 50
servings: 12
ingredients:
  tinned chickpeas (drained): 240 g
  almond butter: 110 g
  dates: 100 g
  egg: 1
  dark chocolate (70%): 50 g
  maple syrup: 2 tbsp
  vanilla extract: 1 tbsp
  bicarbonate of soda: 0.25 tsp
steps:
  - Heat the oven to 180 °C (160 °C fan) and line a 20 cm square tin. Soften the dates in hot water for 5 minutes and drain.
  - Rinse the chickpeas and blend with the dates, almond butter, egg, syrup, vanilla and bicarbonate of soda until very smooth.
  - Chop the chocolate into chips, fold most through and smooth into the tin. Scatter the rest on top.
  - Bake for 22 minutes, until golden at the edges, and cool for 15 minutes before slicing.
illustration: { layout: bars, blended: [tinned chickpeas (drained), almond butter, dates, egg] }
