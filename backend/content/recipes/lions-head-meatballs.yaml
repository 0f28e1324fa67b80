title: Lion's head meatballs
mealType: dinner
cuisine: Chinese
prepMinutes: 50
servings: 2
ingredients:
  lean pork mince: 280 g
  Chinese leaf: 400 g
  shiitake mushrooms: 120 g
  tinned water chestnuts (drained): 80 g
  spring onion: 3
  fresh ginger: 15 g
  reduced-salt soy sauce: 4 tsp
  Shaoxing wine: 1 tbsp
  cornflour: 2 tsp
  rapeseed oil: 2 tsp
  pearl barley: 70 g
steps:
  - Boil the barley for 35 minutes and drain. Meanwhile, finely chop the water chestnuts, spring onions and ginger.
  - Beat them into the pork with the cornflour, wine and half the soy sauce until sticky. Shape into large balls and brown in the oil in a casserole over a medium heat for 6 minutes.
  - Add the sliced mushrooms, remaining soy sauce and 300 ml water. Cut the Chinese leaf into long strips and drape over the top.
  - Cover and simmer gently for 25 minutes until cooked through. Ladle over the barley.
illustration: { layout: meatballs, blended: [lean pork mince] }
