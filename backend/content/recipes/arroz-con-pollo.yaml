title: Arroz con pollo
mealType: dinner
cuisine: Puerto Rican
prepMinutes: 60
servings: 2
ingredients:
  skinless boneless chicken thighs: 280 g
  brown basmati rice: 85 g
  frozen peas: 140 g
  green pepper: 1
  onion: 0.5
  garlic clove: 3
  fresh coriander: 20 g
  passata: 100 g
  green olives: 20 g
  paprika: 2 tsp
  dried oregano: 1 tsp
  olive oil: 2 tsp
  salt: 0.125 tsp
steps:
  - Pulse the pepper, onion, garlic and coriander to a coarse sofrito. Halve the thighs and rub with the paprika, oregano and salt.
  - Brown the chicken in the oil in a casserole over a medium-high heat for 6 minutes. Add the sofrito and fry for 4 minutes.
  - Stir in the passata, olives, rinsed rice and 180 ml water. Cover tightly and cook on low for 30 minutes until the rice is tender and the chicken cooked through.
  - Scatter in the peas, cover and cook for 4 minutes, then rest for 5 before forking through.
illustration: { layout: pilaf, blended: [] }
