title: Bò kho
mealType: dinner
cuisine: Vietnamese
prepMinutes: 150
servings: 4
ingredients:
  lean stewing beef: 600 g
  carrot: 7
  onion: 2
  tinned chopped tomatoes: 400 g
  lemongrass stalk: 3
  fresh ginger: 30 g
  garlic clove: 4
  star anise: 2
  Chinese five-spice: 2 tsp
  fish sauce: 1 tbsp
  fresh basil: 20 g
  rapeseed oil: 1 tbsp
  brown rice noodles: 140 g
steps:
  - Cut the beef into chunks and toss with the five-spice, fish sauce and grated ginger and garlic. Leave for 15 minutes.
  - Brown in the oil in a casserole over a high heat. Add the sliced onions for 5 minutes, then the tomatoes, bruised lemongrass, star anise and 700 ml water.
  - Cover and simmer gently for 70 minutes. Add the carrots in thick chunks and cook for 35 more until the beef is spoon-tender. Remove the lemongrass and anise.
  - Boil the noodles for 4 minutes, drain and ladle over the stew. Top with the basil.
illustration: { layout: stew, blended: [tinned chopped tomatoes] }
