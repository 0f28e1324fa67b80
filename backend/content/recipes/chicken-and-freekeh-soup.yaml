title: Chicken and freekeh soup
mealType: lunch
cuisine: Palestinian
prepMinutes: 55
servings: 4
ingredients:
  skinless boneless chicken thighs: 450 g
  freekeh: 190 g
  onion: 1
  carrot: 3
  reduced-salt chicken stock: 700 ml
  olive oil: 2 tbsp
  baharat: 2 tsp
  cardamom pod: 4
  bay leaf: 2
  fresh parsley: 20 g
  lemon: 1
steps:
  - Rub the chicken with the baharat and brown in the oil over a medium-high heat for 3 minutes a side. Lift out.
  - Soften the diced onion and carrots in the pan for 5 minutes, then add the rinsed freekeh and toast for 2 minutes.
  - Return the chicken with the cardamom, bay, stock and 1 litre water. Simmer for 30 minutes, until the grain is tender and the chicken cooked through.
  - Shred the chicken, discard the bay and cardamom and add the chopped parsley and lemon juice.
illustration: { layout: soup, blended: [] }
