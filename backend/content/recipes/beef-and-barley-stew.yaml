title: Beef and barley stew
mealType: dinner
cuisine: British
prepMinutes: 145
servings: 4
ingredients:
  lean stewing beef: 550 g
  pearl barley: 110 g
  carrot: 3
  parsnip: 2
  onion: 2
  celery stick: 2
  reduced-salt beef stock: 600 ml
  tomato purée: 1 tbsp
  Worcestershire sauce: 1 tbsp
  bay leaf: 2
  rapeseed oil: 2 tbsp
  black pepper: 0.5 tsp
steps:
  - Cut the beef into large cubes, season with the pepper and brown in batches in the oil in a casserole over a high heat. Lift out.
  - Slice the onions and celery and fry over a medium heat for 8 minutes, scraping up the browned bits. Stir in the purée.
  - Return the beef with the stock, bay and 500 ml water. Cover and simmer very gently for 1 hour.
  - Add the barley and the thickly sliced carrots and parsnips. Cook for another hour, loosening with water if needed, until the beef yields to a spoon. Remove the bay and finish with the Worcestershire sauce.
illustration: { layout: stew, blended: [] }
