title: Chicken olivieh
mealType: lunch
cuisine: Persian
prepMinutes: 45
servings: 2
ingredients:
  skinless chicken breast: 200 g
  potatoes: 250 g
  frozen peas: 140 g
  carrot: 2
  egg: 1
  gherkins: 50 g
  low-fat Greek yogurt: 90 g
  light mayonnaise: 4 tsp
  lemon: 0.5
  olive oil: 2 tsp
  ground turmeric: 0.25 tsp
  Little Gem lettuce: 1
steps:
  - Poach the chicken with the turmeric in gently simmering water for 15 minutes until cooked through. Cool and shred finely.
  - Meanwhile, boil the diced potatoes and carrots with the whole egg for 10 minutes, adding the peas for the last 2. Drain, cool and lightly crush the potatoes.
  - Grate in the peeled egg and add the chicken, chopped gherkins, yogurt, mayonnaise, oil and lemon juice.
  - Smooth into a mound, chill for 15 minutes and serve with the lettuce leaves.
illustration: { layout: salad, blended: [potatoes, low-fat Greek yogurt, light mayonnaise] }
