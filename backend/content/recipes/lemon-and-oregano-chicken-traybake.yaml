title: Lemon and oregano chicken traybake
mealType: dinner
cuisine: Greek
prepMinutes: 60
servings: 4
ingredients:
  skinless boneless chicken thighs: 600 g
  potatoes: 600 g
  tinned artichoke hearts (drained): 240 g
  green beans: 300 g
  red onion: 2
  lemon: 2
  garlic clove: 5
  dried oregano: 1 tbsp
  olive oil: 3 tbsp
  salt: 0.25 tsp
  black pepper: 0.5 tsp
steps:
  - Heat the oven to 200 °C (180 °C fan). Whisk the lemon juice with the oil, crushed garlic, oregano, salt and pepper.
  - Cut the potatoes and onions into wedges and toss in a roasting tin with half the dressing and 200 ml water. Roast for 20 minutes.
  - Turn the chicken, halved artichokes and trimmed beans in the remaining dressing and add to the tin, with the beans underneath.
  - Roast for 30 minutes until the chicken is cooked through and the potatoes have soaked up the juices.
illustration: { layout: traybake, blended: [] }
