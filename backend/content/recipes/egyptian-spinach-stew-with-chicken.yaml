title: Egyptian spinach stew with chicken
mealType: dinner
cuisine: Egyptian
prepMinutes: 45
servings: 4
ingredients:
  skinless chicken breast: 550 g
  frozen spinach: 600 g
  okra: 150 g
  brown basmati rice: 180 g
  onion: 1
  garlic clove: 8
  ground coriander: 1 tbsp
  cardamom pod: 4
  bay leaf: 2
  lemon: 1
  olive oil: 2 tbsp
  salt: 0.5 tsp
steps:
  - Poach the chicken with the halved onion, cardamom, bay and salt in 750 ml gently simmering water for 18 minutes until cooked through. Meanwhile, boil the rice for 25 minutes.
  - Lift out and shred the chicken, then strain the broth. Simmer the spinach and finely chopped okra in it for 10 minutes and blend briefly.
  - Fry the crushed garlic and coriander in the oil over a medium heat until golden and tip, sizzling, into the greens.
  - Add the lemon juice and ladle over the drained rice and chicken.
illustration: { layout: stew, blended: [frozen spinach] }
