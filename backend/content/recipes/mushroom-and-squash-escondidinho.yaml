title: Mushroom and squash escondidinho
mealType: dinner
cuisine: Brazilian
prepMinutes: 55
servings: 2
ingredients:
  butternut squash: 450 g
  chestnut mushrooms: 300 g
  tinned black-eyed beans (drained): 220 g
  onion: 1
  tomato: 2
  garlic clove: 2
  smoked paprika: 1 tsp
  fresh parsley: 10 g
  light soft cheese: 30 g
  reduced-fat mozzarella: 40 g
  olive oil: 2 tsp
  salt: 0.125 tsp
steps:
  - Heat the oven to 210 °C (190 °C fan). Peel and cube the squash, steam for 15 minutes until soft and mash with the soft cheese.
  - Meanwhile, chop the mushrooms, onion and garlic and fry in the oil over a high heat for 8 minutes until browned.
  - Add the chopped tomatoes, beans, paprika and salt and simmer for 6 minutes. Stir in the chopped parsley and spread in a baking dish.
  - Hide the filling under the mash, grate over the mozzarella and bake for 20 minutes until browned.
illustration: { layout: gratin, blended: [butternut squash, light soft cheese] }
