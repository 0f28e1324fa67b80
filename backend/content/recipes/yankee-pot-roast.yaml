title: Yankee pot roast
mealType: dinner
cuisine: American
prepMinutes: 200
servings: 4
ingredients:
  lean stewing beef: 650 g
  new potatoes: 400 g
  carrot: 5
  parsnip: 2
  onion: 2
  celery stick: 2
  reduced-salt beef stock: 450 ml
  tomato purée: 2 tbsp
  fresh thyme: 5 g
  cider vinegar: 1 tbsp
  rapeseed oil: 4 tsp
  black pepper: 1 tsp
steps:
  - Heat the oven to 150 °C (130 °C fan). Keep the beef in one piece, rub with the pepper and brown on all sides in the oil in a casserole over a high heat.
  - Add the chopped onions and celery, purée, thyme and stock. Cover and bake for 2 hours, turning once.
  - Tuck in the halved potatoes and the carrots and parsnips in large pieces. Bake for 1 hour more until a fork twists easily in the meat.
  - Lift out the beef and vegetables, boil the juices with the vinegar for 5 minutes and pour over thick slices.
illustration: { layout: plate, blended: [] }
