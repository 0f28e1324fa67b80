title: Chicken and prawn jambalaya
mealType: dinner
cuisine: American
prepMinutes: 55
servings: 4
ingredients:
  skinless boneless chicken thighs: 350 g
  raw peeled prawns: 200 g
  brown basmati rice: 200 g
  green pepper: 2
  celery stick: 3
  onion: 1
  okra: 200 g
  tinned chopped tomatoes: 400 g
  reduced-salt chicken stock: 300 ml
  garlic clove: 3
  Cajun seasoning: 1 tbsp
  smoked paprika: 2 tsp
  rapeseed oil: 2 tbsp
steps:
  - Dice the chicken, toss with the Cajun seasoning and brown in the oil in a deep pan over a medium-high heat.
  - Add the diced onion, peppers and celery and cook for 7 minutes. Stir in the chopped garlic, paprika and rice.
  - Add the tomatoes, stock and 200 ml water. Cover and cook over a low heat for 25 minutes.
  - Scatter over the sliced okra and prawns, cover again and cook for 8 minutes until the rice is tender, the chicken cooked through and the prawns pink. Fork through before serving.
illustration: { layout: pilaf, blended: [] }
