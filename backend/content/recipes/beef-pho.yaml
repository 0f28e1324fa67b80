title: Beef pho
mealType: lunch
cuisine: Vietnamese
prepMinutes: 45
servings: 2
ingredients:
  lean beef steak: 220 g
  brown rice noodles: 80 g
  beansprouts: 150 g
  broccoli: 180 g
  onion: 1
  fresh ginger: 30 g
  reduced-salt beef stock: 300 ml
  star anise: 2
  ground cinnamon: 0.25 tsp
  fish sauce: 0.75 tsp
  red chilli: 1
  fresh basil: 12 g
  lime: 1
steps:
  - Halve the onion, slice the ginger and char in a dry saucepan over a high heat for 5 minutes. Add the spices, stock and 750 ml water and simmer for 25 minutes.
  - Strain, slice the onion and return it to the broth with the fish sauce.
  - Boil the noodles, small broccoli florets and beansprouts in water for 4 minutes. Drain into bowls.
  - Slice the beef paper-thin, simmer in the broth for 1 minute and ladle over. Top with the basil, sliced chilli and lime juice.
illustration: { layout: soup, blended: [] }
