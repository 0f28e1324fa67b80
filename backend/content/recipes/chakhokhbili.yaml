title: Chakhokhbili
mealType: dinner
cuisine: Georgian
prepMinutes: 55
servings: 4
ingredients:
  skinless boneless chicken thighs: 600 g
  tomato: 7
  onion: 3
  red pepper: 1
  buckwheat: 140 g
  garlic clove: 5
  red chilli: 1
  ground coriander: 2 tsp
  ground fenugreek: 0.5 tsp
  fresh coriander: 25 g
  fresh basil: 15 g
  rapeseed oil: 2 tbsp
  salt: 0.5 tsp
steps:
  - Cut the chicken into large pieces and brown in a dry non-stick casserole over a medium-high heat for 6 minutes. Add the oil and sliced onions and cook for 10 minutes.
  - Add the chopped tomatoes, pepper and chilli with the ground spices and salt. Cover and simmer for 25 minutes until the chicken is tender and cooked through.
  - Meanwhile, boil the buckwheat for 12 minutes and drain.
  - Stir the crushed garlic and chopped herbs into the stew, cover and leave off the heat for 5 minutes before serving with the buckwheat.
illustration: { layout: stew, blended: [tomato] }
