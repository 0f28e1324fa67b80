title: Black bean brownies
mealType: snack
cuisine: American
prepMinutes: 50
servings: 12
ingredients:
  tinned black beans (drained): 240 g
  dates: 130 g
  egg: 3
  cocoa powder: 8 tbsp
  dark chocolate (70%): 50 g
  rapeseed oil: 3 tbsp
  maple syrup: 2 tbsp
  vanilla extract: 2 tsp
  bicarbonate of soda: 0.25 tsp
steps:
  - Heat the oven to 180 °C (160 °C fan) and line a 20 cm square tin. Soak the dates in boiling water for 5 minutes, then drain.
  - Rinse the beans well and blend with the dates, eggs, cocoa, oil, syrup, vanilla and bicarbonate of soda for 2 minutes, until no flecks of skin remain.
  - Chop the chocolate, stir it in and spread the batter in the tin.
  - Bake for 20–22 minutes, until set on top but fudgy beneath. Cool for 15 minutes before cutting.
illustration: { layout: bars, blended: [tinned black beans (drained), dates, cocoa powder, egg] }
