title: Classic burger with chopped salad
mealType: dinner
cuisine: American
prepMinutes: 20
servings: 2
ingredients:
  lean beef mince: 250 g
  slice of wholemeal bread: 4
  romaine lettuce: 150 g
  tomato: 2
  cucumber: 0.5
  red onion: 0.5
  gherkins: 20 g
  Dijon mustard: 1 tsp
  red wine vinegar: 2 tsp
  olive oil: 1 tbsp
  black pepper: 0.5 tsp
steps:
  - Shape the mince into patties about 1.5 cm thick, dimple the centres and season with the pepper.
  - Brush with a little of the oil and fry over a medium-high heat for 4–5 minutes a side until no pink remains. Toast the bread.
  - Set aside a few lettuce leaves and slices of tomato and onion. Chop the rest with the cucumber and toss with the vinegar and remaining oil.
  - Spread the toast with the mustard and stack with the burgers, sliced gherkins and reserved vegetables. Serve with the salad.
illustration: { layout: sandwich, blended: [lean beef mince] }
