title: Milanese braised beef with gremolata
mealType: dinner
cuisine: Italian
prepMinutes: 160
servings: 4
ingredients:
  lean stewing beef: 600 g
  pearl barley: 160 g
  tinned chopped tomatoes: 400 g
  carrot: 2
  celery stick: 2
  onion: 1
  dry white wine: 200 ml
  saffron: 0.25 tsp
  lemon: 1
  garlic clove: 2
  fresh parsley: 20 g
  olive oil: 2 tbsp
  salt: 0.5 tsp
steps:
  - Cut the beef into thick slabs, season with the salt and brown in the oil in a casserole over a high heat. Lift out.
  - Soften the finely diced onion, carrots and celery for 8 minutes. Add the wine, reduce by half, then add the tomatoes, beef and 200 ml water. Cover and simmer very gently for 2 hours until spoon-tender.
  - Meanwhile, simmer the barley with the saffron in 600 ml water for 40 minutes until soft and golden.
  - Finely chop the parsley, garlic and lemon zest together. Serve the beef on the barley, sprinkled with this gremolata.
illustration: { layout: stew, blended: [tinned chopped tomatoes] }
