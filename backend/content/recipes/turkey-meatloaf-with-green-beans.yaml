title: Turkey meatloaf with green beans
mealType: dinner
cuisine: American
prepMinutes: 70
servings: 4
ingredients:
  lean turkey mince: 500 g
  green beans: 500 g
  sweet potatoes: 450 g
  onion: 1
  carrot: 1
  gluten-free oats: 50 g
  egg: 1
  tomato purée: 3 tbsp
  balsamic vinegar: 1 tbsp
  dried thyme: 1.5 tsp
  smoked paprika: 1 tsp
  olive oil: 1 tbsp
  salt: 0.5 tsp
steps:
  - Heat the oven to 190 °C (170 °C fan). Grate the onion and carrot and mix lightly with the turkey, oats, egg, thyme and salt. Shape into a loaf on a lined tray.
  - Stir the purée, vinegar and paprika with a spoonful of water and spread over the top.
  - Cube the sweet potatoes, toss with the oil and scatter around. Bake for 45 minutes until the loaf is firm and the juices run clear.
  - Rest for 10 minutes while you boil the beans for 5, then slice thickly.
illustration: { layout: plate, blended: [lean turkey mince] }
