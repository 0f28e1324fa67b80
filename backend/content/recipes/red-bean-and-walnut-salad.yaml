title: Red bean and walnut salad
mealType: lunch
cuisine: Georgian
prepMinutes: 15
servings: 2
ingredients:
  tinned kidney beans (drained): 320 g
  walnuts: 50 g
  red onion: 0.5
  pomegranate seeds: 50 g
  Little Gem lettuce: 1
  fresh coriander: 25 g
  garlic clove: 1
  ground coriander: 1 tsp
  ground fenugreek: 0.25 tsp
  cayenne pepper: 0.125 tsp
  red wine vinegar: 4 tsp
  salt: 0.125 tsp
steps:
  - Warm the rinsed beans in simmering water for 3 minutes, then drain.
  - Pound or blend the walnuts with the garlic, spices, salt and half the fresh coriander. Loosen with the vinegar and 3 tbsp water to a thick sauce.
  - Stir in the warm beans, bruising a few, and the finely sliced onion.
  - Spoon on to the lettuce leaves and scatter with the pomegranate seeds and remaining coriander.
illustration: { layout: salad, blended: [walnuts] }
