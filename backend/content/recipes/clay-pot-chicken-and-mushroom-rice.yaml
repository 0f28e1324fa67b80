title: Clay pot chicken and mushroom rice
mealType: dinner
cuisine: Chinese
prepMinutes: 55
servings: 2
ingredients:
  skinless boneless chicken thighs: 260 g
  brown basmati rice: 95 g
  shiitake mushrooms: 160 g
  broccoli: 250 g
  fresh ginger: 20 g
  spring onion: 3
  reduced-salt soy sauce: 2 tsp
  oyster sauce: 2 tsp
  Shaoxing wine: 1 tbsp
  toasted sesame oil: 2 tsp
steps:
  - Slice the chicken and mushrooms and shred the ginger. Mix with the oyster sauce and wine and chill while the rice starts.
  - Rinse the rice and simmer in a small, heavy, covered pot with 230 ml water for 15 minutes.
  - Spread the chicken mixture on top, cover and cook on low for 20 minutes until cooked through. Trickle the sesame oil down the sides and raise the heat for 3 minutes to crisp the base. Rest for 5 minutes.
  - Steam the broccoli in florets for 4 minutes. Toss through the rice with the soy sauce and sliced spring onions.
illustration: { layout: pilaf, blended: [] }
