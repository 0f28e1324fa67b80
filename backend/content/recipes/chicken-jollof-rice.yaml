title: Chicken jollof rice
mealType: dinner
cuisine: West African
prepMinutes: 65
servings: 2
ingredients:
  skinless boneless chicken thighs: 280 g
  brown basmati rice: 85 g
  red pepper: 1
  tinned chopped tomatoes: 200 g
  onion: 1
  green beans: 150 g
  Scotch bonnet chilli: 0.5
  fresh ginger: 10 g
  tomato purée: 1 tbsp
  curry powder: 2 tsp
  dried thyme: 1 tsp
  rapeseed oil: 1 tbsp
  salt: 0.25 tsp
steps:
  - Blend the pepper, tomatoes, deseeded chilli, ginger and half the onion. Rub the chicken with the curry powder, thyme and half the salt.
  - Brown the chicken in the oil in a casserole over a medium-high heat for 6 minutes and lift out. Fry the remaining onion, sliced, with the purée for 3 minutes, then the blended sauce for 8.
  - Stir in the rinsed rice, remaining salt and 200 ml water. Top with the chicken, cover tightly and cook on low for 30 minutes.
  - Scatter in the chopped beans and cover for 10 minutes more until the rice is tender and the chicken cooked through.
illustration: { layout: pilaf, blended: [tinned chopped tomatoes, red pepper] }
