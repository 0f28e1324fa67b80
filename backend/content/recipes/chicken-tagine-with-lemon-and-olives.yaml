title: Chicken tagine with lemon and olives
mealType: dinner
cuisine: Moroccan
prepMinutes: 60
servings: 4
ingredients:
  skinless boneless chicken thighs: 600 g
  wholewheat couscous: 160 g
  onion: 2
  carrot: 4
  green olives: 50 g
  lemon: 2
  garlic clove: 4
  ground ginger: 2 tsp
  ground turmeric: 1 tsp
  saffron: 0.25 tsp
  fresh coriander: 20 g
  olive oil: 2 tbsp
steps:
  - Rub the chicken with the crushed garlic, ginger and turmeric. Colour lightly in the oil in a casserole over a medium heat, then add the finely chopped onions for 8 minutes.
  - Add the carrots in batons, the saffron, thin strips of lemon zest and 300 ml water. Cover and simmer for 30 minutes.
  - Add the olives and lemon juice and cook uncovered for 10 minutes until the sauce is thick and the chicken cooked through.
  - Just cover the couscous with boiling water, leave for 5 minutes and fluff. Serve with the tagine and chopped coriander.
illustration: { layout: stew, blended: [] }
