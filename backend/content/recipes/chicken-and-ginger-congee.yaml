title: Chicken and ginger congee
mealType: breakfast
cuisine: Chinese
prepMinutes: 85
servings: 2
ingredients:
  short-grain brown rice: 80 g
  skinless boneless chicken thighs: 200 g
  shiitake mushrooms: 100 g
  pak choi: 150 g
  fresh ginger: 20 g
  spring onion: 2
  toasted sesame oil: 2 tsp
  salt: 0.25 tsp
steps:
  - Rinse the rice and cut the ginger into matchsticks. Simmer the rice with half the ginger, the salt and 1.2 litres water, partly covered, for 50 minutes, stirring occasionally.
  - Add the chicken and sliced mushrooms and cook for 20 minutes, until the chicken is cooked through. Lift it out and shred it.
  - Whisk the rice hard to break it up. Add the sliced pak choi and chicken and simmer for 3 minutes.
  - Top with the remaining ginger, shredded spring onions and sesame oil.
illustration: { layout: porridge, blended: [short-grain brown rice] }
