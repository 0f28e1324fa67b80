title: Mulligatawny
mealType: lunch
cuisine: British
prepMinutes: 45
servings: 4
ingredients:
  skinless boneless chicken thighs: 350 g
  dried red lentils: 140 g
  brown basmati rice: 60 g
  onion: 1
  carrot: 3
  apple: 1
  fresh ginger: 20 g
  reduced-salt chicken stock: 700 ml
  light coconut milk: 150 ml
  rapeseed oil: 1 tbsp
  curry powder: 2 tbsp
  lemon: 1
steps:
  - Dice the onion and carrots and fry in the oil over a medium heat for 6 minutes. Add the grated ginger and curry powder and stir for 1 minute.
  - Add the chicken, rinsed lentils and rice, diced apple, stock and 800 ml water. Simmer for 28 minutes, stirring now and then, until the rice is tender and the chicken cooked through.
  - Lift out the chicken, shred it and return it with the coconut milk. Heat through and sharpen with the lemon juice.
illustration: { layout: soup, blended: [dried red lentils, light coconut milk] }
