title: Balinese spiced roast chicken
mealType: dinner
cuisine: Indonesian
prepMinutes: 65
servings: 2
ingredients:
  skinless chicken drumsticks: 520 g
  sweet potatoes: 280 g
  green beans: 250 g
  shallot: 4
  garlic clove: 4
  red chilli: 2
  lemongrass stalk: 2
  fresh ginger: 20 g
  ground turmeric: 1 tsp
  ground coriander: 2 tsp
  lime: 1
  rapeseed oil: 1 tbsp
  salt: 0.25 tsp
steps:
  - Heat the oven to 200 °C (180 °C fan). Chop the shallots, garlic, chillies, lemongrass hearts and ginger and blend with the turmeric, coriander, oil and salt.
  - Slash the drumsticks and rub with the paste. Put in a tin with the sweet potatoes, cut into wedges, and 100 ml water. Cover with foil and bake for 30 minutes.
  - Uncover, turn the beans through the juices and raise the heat to 220 °C (200 °C fan).
  - Roast for 20 minutes until browned and the chicken juices run clear. Squeeze over the lime.
illustration: { layout: traybake, blended: [] }
