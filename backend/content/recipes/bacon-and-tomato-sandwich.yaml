title: Bacon and tomato sandwich
mealType: breakfast
cuisine: British
prepMinutes: 10
servings: 2
ingredients:
  slice of wholemeal bread: 4
  lean back bacon: 80 g
  tomato: 2
  avocado: 0.5
  Little Gem lettuce: 0.5
  olive oil: 1 tsp
  black pepper: 0.25 tsp
steps:
  - Heat the grill to high. Slice the tomatoes thickly, brush with the oil and sprinkle with the pepper.
  - Grill the bacon and tomatoes for 5 minutes, turning the bacon once, until its edges are crisp.
  - Lightly toast the bread and crush the avocado over half the slices.
  - Layer on the lettuce leaves, bacon and tomatoes, close the sandwiches and cut in half.
illustration: { layout: sandwich, blended: [avocado] }
