title: Chicken causa
mealType: lunch
cuisine: Peruvian
prepMinutes: 55
servings: 2
ingredients:
  potatoes: 350 g
  cooked chicken breast: 160 g
  avocado: 0.75
  frozen peas: 80 g
  red chilli: 1
  ground turmeric: 0.25 tsp
  lime: 2
  low-fat Greek yogurt: 50 g
  light mayonnaise: 1 tbsp
  black olives: 15 g
  rapeseed oil: 2 tsp
  salt: 0.125 tsp
steps:
  - Boil the peeled, cubed potatoes with the turmeric for 15 minutes. Lift out, mash smooth and cool. Cook the peas in the same water for 2 minutes.
  - Pound the deseeded chilli with the salt and work into the mash with the oil and lime juice.
  - Shred the chicken and bind with the yogurt, mayonnaise and peas.
  - Layer half the potato, the sliced avocado, chicken and remaining potato in lined ramekins. Chill for 20 minutes, turn out and top with sliced olives.
illustration: { layout: plate, blended: [potatoes, low-fat Greek yogurt, light mayonnaise] }
