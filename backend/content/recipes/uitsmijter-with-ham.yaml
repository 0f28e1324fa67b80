title: Uitsmijter with ham
mealType: breakfast
cuisine: Dutch
prepMinutes: 10
servings: 2
ingredients:
  egg: 4
  slice of wholemeal bread: 2
  lean ham: 40 g
  reduced-fat Cheddar: 25 g
  tomato: 2
  rapeseed oil: 2 tsp
  fresh chives: 3 g
  black pepper: 0.25 tsp
steps:
  - Heat the oil in a large non-stick pan over a medium heat. Lay in the ham and crack the eggs over it.
  - After a minute, shave the cheese over the whites. Cover and cook for 3 minutes, until the whites are set and the cheese has melted.
  - Slice the tomatoes and arrange them on the bread.
  - Slide the ham and eggs on top and sprinkle with the pepper and snipped chives.
illustration: { layout: toast, blended: [] }
