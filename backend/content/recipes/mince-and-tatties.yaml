title: Mince and tatties
mealType: dinner
cuisine: Scottish
prepMinutes: 55
servings: 4
ingredients:
  lean beef mince: 500 g
  potatoes: 650 g
  carrot: 3
  onion: 2
  frozen peas: 250 g
  gluten-free oats: 25 g
  reduced-salt beef stock: 450 ml
  semi-skimmed milk: 80 ml
  rapeseed oil: 1 tbsp
  salt: 0.125 tsp
  black pepper: 0.75 tsp
steps:
  - Heat the oil over a high heat and brown the mince well, breaking up every lump. Add the finely chopped onions and diced carrots and cook for 5 minutes.
  - Stir in the oats, stock and pepper. Cover and simmer gently for 35 minutes until the gravy is thick, adding the peas for the last 4.
  - Meanwhile, peel and quarter the potatoes and boil for 18 minutes. Drain, steam dry and mash with the warmed milk and salt.
  - Spoon the mince beside the tatties.
illustration: { layout: plate, blended: [potatoes] }
