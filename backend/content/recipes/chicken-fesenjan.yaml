title: Chicken fesenjan
mealType: dinner
cuisine: Persian
prepMinutes: 90
servings: 4
ingredients:
  skinless boneless chicken thighs: 500 g
  walnuts: 120 g
  butternut squash: 300 g
  brown basmati rice: 120 g
  onion: 1
  pomegranate molasses: 1 tbsp
  pomegranate seeds: 120 g
  lime: 1
  ground turmeric: 0.5 tsp
  ground cinnamon: 0.5 tsp
  rapeseed oil: 1 tsp
  salt: 0.5 tsp
steps:
  - Grind the walnuts finely and toast in a dry casserole over a medium-low heat for 5 minutes. Add 550 ml water and simmer, stirring now and then, for 30 minutes.
  - Brown the halved thighs and chopped onion in the oil over a medium-high heat with the turmeric and cinnamon.
  - Add to the walnuts with the grated squash, molasses and salt. Simmer gently for 45 minutes until the sauce is dark and thick and the chicken cooked through. Meanwhile, boil the rice for 25 minutes.
  - Sharpen with lime juice, spoon over the drained rice and scatter with the pomegranate seeds.
illustration: { layout: stew, blended: [walnuts] }
