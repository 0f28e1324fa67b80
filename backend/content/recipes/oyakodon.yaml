title: Oyakodon
mealType: dinner
cuisine: Japanese
prepMinutes: 20
servings: 2
ingredients:
  skinless boneless chicken thighs: 200 g
  egg: 3
  onion: 1
  mangetout: 150 g
  spring onion: 2
  dashi: 120 ml
  reduced-salt soy sauce: 1 tbsp
  mirin: 1.5 tbsp
  bulgur wheat: 80 g
steps:
  - Boil the bulgur for 10 minutes and drain. Meanwhile, thinly slice the onion, mangetout and spring onions and cut the chicken into small pieces.
  - Bring the dashi, soy sauce, mirin and 50 ml water to a simmer in a frying pan. Add the onion and chicken and cook for 7 minutes until cooked through, adding the mangetout for the last 2.
  - Beat the eggs very lightly and pour over in a spiral. Cover and cook on low for 2 minutes until just set.
  - Slide onto bowls of bulgur with the broth and scatter with the spring onions.
illustration: { layout: grain_bowl, blended: [egg] }
