title: Lox and cucumber on rye
mealType: breakfast
cuisine: American
prepMinutes: 10
servings: 2
ingredients:
  slice of rye bread: 3
  smoked salmon: 60 g
  quark: 120 g
  light soft cheese: 20 g
  cucumber: 0.5
  red onion: 0.25
  sesame seeds: 15 g
  poppy seeds: 10 g
  lemon: 0.5
steps:
  - Slice the onion paper-thin and toss it with the lemon juice. Shave the cucumber into ribbons.
  - Toast the sesame and poppy seeds in a dry pan over a medium heat for 2 minutes. Beat half into the quark and soft cheese.
  - Toast the bread and spread it thickly with the mixture.
  - Drape the cucumber and salmon on top and finish with the onion and remaining seeds.
illustration: { layout: toast, blended: [quark, light soft cheese] }
