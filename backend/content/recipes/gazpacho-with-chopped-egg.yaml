title: Gazpacho with chopped egg
mealType: lunch
cuisine: Spanish
prepMinutes: 20
servings: 2
ingredients:
  tomato: 6
  cucumber: 0.5
  red pepper: 1
  egg: 2
  slice of wholemeal bread: 2
  garlic clove: 1
  olive oil: 2 tbsp
  red wine vinegar: 1 tbsp
  ground cumin: 0.25 tsp
  salt: 0.125 tsp
steps:
  - Boil the eggs for 9 minutes, cool in cold water, then peel and chop.
  - Meanwhile, finely dice a little of the cucumber and pepper for the top. Chop the rest with the tomatoes, all straight from the fridge.
  - Blend with half the bread, the garlic, vinegar, cumin, salt and 100 ml iced water, pouring in the oil until smooth.
  - Toast and cube the remaining bread. Scatter over the soup with the egg and diced vegetables.
illustration: { layout: soup, blended: [tomato, red pepper, slice of wholemeal bread] }
