title: Hainanese chicken rice
mealType: dinner
cuisine: Singaporean
prepMinutes: 55
servings: 2
ingredients:
  skinless chicken breast: 280 g
  brown basmati rice: 90 g
  broccoli: 300 g
  cucumber: 0.5
  fresh ginger: 35 g
  garlic clove: 4
  spring onion: 4
  red chilli: 2
  lime: 1
  reduced-salt soy sauce: 4 tsp
  toasted sesame oil: 1 tbsp
steps:
  - Simmer half the ginger, sliced, with the spring onion greens in 700 ml water. Add the chicken and poach very gently for 15 minutes until cooked through. Lift out, cool and chill.
  - Chop half the garlic and fry with the rice in half the oil for 2 minutes. Add 250 ml poaching broth, cover and cook on low for 28 minutes.
  - Pound the chillies with the remaining ginger and garlic and the lime juice. Boil the broccoli florets in the leftover broth for 3 minutes.
  - Slice the chicken, cucumber and onion whites, dress with the soy sauce and remaining oil and serve with the rice, broccoli and chilli sauce.
illustration: { layout: plate, blended: [] }
