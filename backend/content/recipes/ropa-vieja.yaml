title: Ropa vieja
mealType: dinner
cuisine: Cuban
prepMinutes: 150
servings: 4
ingredients:
  lean stewing beef: 550 g
  red pepper: 2
  green pepper: 1
  onion: 2
  tinned chopped tomatoes: 400 g
  garlic clove: 5
  ground cumin: 2 tsp
  dried oregano: 2 tsp
  green olives: 40 g
  red wine vinegar: 1 tbsp
  olive oil: 1.5 tbsp
  salt: 0.25 tsp
  tinned black beans (drained): 400 g
steps:
  - Brown the beef, in large pieces, in half the oil in a casserole over a high heat. Add the salt and 500 ml water, cover and simmer for 1 hour 45 minutes until it pulls apart. Shred, keeping the broth.
  - Slice the peppers, onions and garlic and soften in the remaining oil over a medium heat for 10 minutes.
  - Add the cumin, oregano, tomatoes, beef and 250 ml broth. Simmer for 20 minutes until thick, then stir in the sliced olives and vinegar.
  - Warm the beans in a little leftover broth and serve alongside.
illustration: { layout: stew, blended: [tinned chopped tomatoes] }
