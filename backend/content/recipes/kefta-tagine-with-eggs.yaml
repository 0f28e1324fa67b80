title: Kefta tagine with eggs
mealType: dinner
cuisine: Moroccan
prepMinutes: 45
servings: 4
ingredients:
  lean beef mince: 400 g
  egg: 4
  tinned chopped tomatoes: 800 g
  frozen peas: 200 g
  wholemeal pitta: 3
  onion: 1
  garlic clove: 3
  fresh parsley: 25 g
  ground cumin: 1 tbsp
  paprika: 1 tbsp
  ground cinnamon: 0.5 tsp
  olive oil: 1 tbsp
  salt: 0.125 tsp
steps:
  - Grate the onion. Knead half of it into the mince with the cinnamon, salt and half the cumin, paprika and chopped parsley. Roll into cherry-sized balls.
  - Soften the remaining onion and the crushed garlic in the oil over a medium heat. Add the tomatoes and remaining spices and simmer for 12 minutes.
  - Add the meatballs and peas, cover and cook for 10 minutes until cooked through.
  - Crack the eggs into the gaps and cover for 5 minutes until the whites set. Scatter with the remaining parsley and serve with the warmed, torn pittas.
illustration: { layout: skillet_eggs, blended: [tinned chopped tomatoes] }
