title: Chicken yassa
mealType: dinner
cuisine: Senegalese
prepMinutes: 80
servings: 2
ingredients:
  skinless chicken drumsticks: 500 g
  onion: 3
  carrot: 2
  lemon: 2
  Dijon mustard: 1 tbsp
  garlic clove: 3
  Scotch bonnet chilli: 1
  green olives: 20 g
  bay leaf: 1
  black pepper: 0.5 tsp
  rapeseed oil: 1 tbsp
  millet: 50 g
steps:
  - Slice the onions and garlic. Toss with the slashed drumsticks, lemon juice, mustard and pepper and chill for 20 minutes.
  - Lift out the chicken and grill on high for 12 minutes, turning, until browned. Meanwhile, fry the onions in the oil over a medium heat for 15 minutes until golden.
  - Add the chicken, any marinade, sliced carrots, olives, bay leaf, whole chilli and 200 ml water. Cover and simmer for 30 minutes until the meat leaves the bone.
  - Boil the millet for 15 minutes and drain. Remove the chilli and bay, and serve the yassa on top.
illustration: { layout: stew, blended: [onion] }
