title: Turkey keema lettuce cups
mealType: lunch
cuisine: Indian
prepMinutes: 20
servings: 2
ingredients:
  Little Gem lettuce: 2
  lean turkey mince: 260 g
  frozen peas: 180 g
  onion: 1
  tomato: 1
  low-fat natural yogurt: 70 g
  fresh ginger: 15 g
  garlic clove: 2
  curry powder: 1 tbsp
  fresh mint: 5 g
  rapeseed oil: 2 tsp
  salt: 0.25 tsp
steps:
  - Finely chop the onion and fry in the oil over a medium-high heat for 4 minutes. Add the grated ginger and garlic and the curry powder for 1 minute.
  - Add the turkey and salt and fry for 5 minutes, breaking it up finely.
  - Stir in the chopped tomato and peas and cook for 5 minutes until dry and cooked through.
  - Spoon into the lettuce leaves and top each with a little yogurt and torn mint.
illustration: { layout: lettuce_cups, blended: [] }
